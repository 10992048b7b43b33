import { playerSearchSchema, type PlayerList, type Relation } from '@tracker/core/social/players';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ServerRead } from '@/components/ui/ServerRead';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useMe } from '@/store/session';
import { PlayerRows } from './PlayerRows';
import { useSocialRead } from './socialCalls';

export function FriendsScreen() {
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const search = /[^\s@]/.test(typed) ? playerSearchSchema.safeParse({ q: typed }) : null;
  return (
    <Screen
      tab
      title="Friends"
      pinned={
        <TextField
          ref={field}
          hideLabel
          label="Search by username"
          placeholder="Search by username"
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          error={search?.error?.issues[0]?.message}
        />
      }
    >
      {search?.data ? (
        <Matches q={search.data.q} />
      ) : (
        <Circle onAdd={() => field.current?.focus()} />
      )}
    </Screen>
  );
}

function Matches({ q }: { q: string }) {
  return (
    <ServerRead query={useSocialRead<PlayerList>('/players', { q })}>
      {({ players }) =>
        players.length > 0 ? (
          <PlayerRows title="Players" players={players} />
        ) : (
          <EmptyState
            icon="search"
            title="Nobody found"
            help={`No other username starts with ${q}.`}
          />
        )
      }
    </ServerRead>
  );
}

const GROUPS: [Relation, string][] = [
  ['incoming', 'Requests for you'],
  ['outgoing', 'Requests you sent'],
  ['friends', 'Your friends'],
];

function Circle({ onAdd }: { onAdd: () => void }) {
  const { username } = useMe();
  return (
    <>
      <Row wrap>
        <Button
          style={styles.link}
          look="wash"
          label="Leaderboard"
          onPress={() => router.push('/leaderboard')}
        />
        <Button
          style={styles.link}
          look="wash"
          label="Activity"
          onPress={() => router.push('/feed')}
        />
      </Row>
      <ServerRead query={useSocialRead<PlayerList>('/friends')}>
        {({ players }) =>
          players.length > 0 ? (
            GROUPS.map(([relation, title]) => (
              <PlayerRows
                key={relation}
                title={title}
                players={players.filter((player) => player.relation === relation)}
              />
            ))
          ) : (
            <EmptyState
              icon="people"
              title="No friends yet"
              help={`Search for a friend's username, or give them yours: ${username}`}
              action={{ label: 'Add a friend', onPress: onAdd }}
            />
          )
        }
      </ServerRead>
    </>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, minWidth: '45%' } });
