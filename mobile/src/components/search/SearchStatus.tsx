import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Row } from '@/components/ui/Stack';
import type { SearchCall } from '@/hooks/useSearchCall';
import { NEEDS_CONNECTION } from '@/lib/failures';
import { useSyncStatus } from '@/store/sync';

const STILL_WORKS = 'Your foods and manual entry still work.';

export const SlowSearch = ({ call }: { call: SearchCall }) => (
  <Row gap="xs">
    <Spinner inline label="Searching" />
    <Button label="Cancel" aria-label="Cancel search" look="text" compact onPress={call.cancel} />
  </Row>
);

/** Why the catalogue's results are not here, if they are not. */
export function SearchStatus({ call, refusal }: { call: SearchCall; refusal?: string }) {
  const { isAnswered, wasCancelled, failure, retry } = call;
  const offline = useSyncStatus((status) => status.offline);
  const again = { label: 'Try again', onPress: retry };

  if (refusal) return <Notice kind="error" message={`${refusal}.`} />;
  if (wasCancelled) return <Notice message="Search cancelled." action={again} />;
  if (!failure && !(offline && !isAnswered)) return null;
  return (
    <Notice
      kind="warning"
      title={failure ?? NEEDS_CONNECTION}
      message={STILL_WORKS}
      action={failure ? again : undefined}
    />
  );
}
