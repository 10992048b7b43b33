import { Notice } from '@/components/ui/Notice';
import { ChallengeList } from './ChallengeList';
import { useChallenges } from './useChallenges';

export function ActiveChallenges() {
  const open = useChallenges().filter(({ status }) => status !== 'claimed');
  if (open.length > 0) return <ChallengeList challenges={open} />;
  return <Notice kind="success" message="Every challenge is claimed. New ones come tomorrow." />;
}
