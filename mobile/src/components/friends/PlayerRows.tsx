import type { PublicPlayer } from '@tracker/core/social/players';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RelationButtons } from './RelationButtons';
import { openPlayer } from './socialCalls';

export function PlayerRows({ title, players }: { title: string; players: PublicPlayer[] }) {
  if (players.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <CardList>
        {players.map((player) => {
          const isFriend = player.relation === 'friends';
          return (
            <ListRow
              key={player.id}
              icon={isFriend ? 'person' : undefined}
              unbroken
              title={player.username}
              detail={`Level ${player.level} · ${player.currentStreak}-day streak`}
              onPress={() => openPlayer(player.id)}
              trailing={!isFriend && <RelationButtons {...player} />}
            />
          );
        })}
      </CardList>
    </>
  );
}
