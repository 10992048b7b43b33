import { formatCount, formatNumber } from '@tracker/core/format';
import type { Profile } from '@tracker/core/social/players';
import { useLocalSearchParams } from 'expo-router';
import { BadgeGrid } from '@/components/game/BadgeGrid';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Confirm';
import { IconSquare } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ServerRead } from '@/components/ui/ServerRead';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { WholeWords } from '@/components/ui/WholeWords';
import { api } from '@/lib/api';
import { showToast } from '@/store/toast';
import { space } from '@/theme/tokens';
import { RelationButtons } from './RelationButtons';
import { useSocialAction, useSocialRead } from './socialCalls';

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Profile" backTo="/friends">
      <ServerRead query={useSocialRead<Profile>(`/players/${encodeURIComponent(id)}`)}>
        {(profile) => <ProfileBody {...profile} />}
      </ServerRead>
    </Screen>
  );
}

function ProfileBody(profile: Profile) {
  const { id, username, level, totalXp, currentStreak, relation, badges } = profile;
  const nudge = useSocialAction(async () => {
    await api.post('/nudges', { toId: id });
    showToast(`You nudged ${username}`);
  });
  const unfriend = useSocialAction(async () => {
    const isSure = await confirm({
      title: `Remove ${username}?`,
      message: "You will no longer see each other's activity or send nudges.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) await api.delete(`/friends/${id}`, { params: { shown: relation } });
  });
  return (
    <>
      <Card>
        <Column align="center">
          <IconSquare name="person" size={64} />
        </Column>
        <WholeWords role="heading" variant="heading" center besides={4 * space.lg}>
          {username}
        </WholeWords>
        <Row gap="sm" wrap>
          <StatTile label="Level" value={String(level)} />
          <StatTile label="XP" value={formatNumber(totalXp)} />
          <StatTile label="Streak" value={formatCount(currentStreak, 'day')} />
        </Row>
        {relation === 'friends' && <Button icon="hand-left" label="Nudge" {...nudge} />}
        {relation !== 'friends' && relation !== 'self' && (
          <Row wrap style={{ justifyContent: 'center' }}>
            <RelationButtons {...profile} />
          </Row>
        )}
      </Card>
      <SectionHeading title="Badges" />
      {badges.length > 0 ? <BadgeGrid earned={badges} /> : <Text tone="muted">No badges yet.</Text>}
      {relation === 'friends' && <Button look="text" label="Remove friend" {...unfriend} />}
    </>
  );
}
