import type { Challenge } from '@tracker/core/game/challenges';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { useClaim } from './useClaim';

export function ChallengeList({ challenges }: { challenges: Challenge[] }) {
  return (
    <CardList>
      {challenges.map((challenge) => (
        <ChallengeRow key={challenge.id} {...challenge} />
      ))}
    </CardList>
  );
}

function ChallengeRow({ id, title, period, progress, target, xp, status }: Challenge) {
  const claim = useClaim(`/challenges/${id}/claim`);
  const standing =
    status === 'claimed'
      ? 'Claimed'
      : `${progress} of ${target} ${period === 'daily' ? 'today' : 'this week'}`;
  return (
    <Row style={styles.row}>
      <Column gap="xs" grow>
        <Text variant="row">{title}</Text>
        <ProgressBar
          label={title}
          value={progress}
          max={target}
          height={6}
          hue={status === 'active' ? 'accent' : 'good'}
        />
        <Text variant="note" tone="muted">
          {standing} · +{xp} XP
        </Text>
      </Column>
      {status === 'completed' && (
        <Button compact label="Claim" aria-label={`Claim: ${title}`} {...claim} />
      )}
      {status === 'claimed' && <Icon name="checkmark-circle" size={26} tone="good" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
