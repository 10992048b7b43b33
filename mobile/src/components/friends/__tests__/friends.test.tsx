import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { newAccount, openApp, press, pressText, waitForPath } from '../../../../jest/app';

const go = (path) => act(() => router.navigate(path));

it('claims the reward, accepts and nudges a friend, and shows boards and badges', async () => {
  const [player, friend] = [await newAccount(), await newAccount()];
  await friend.call('POST', '/friends/requests', { username: player.username });
  await openApp('/', player);
  await press('Claim the daily reward');
  await screen.findByText('Claimed. Come back tomorrow.');

  go('/friends');
  await press(`Accept ${friend.username}`);
  await screen.findByText('Your friends');
  await pressText(friend.username);
  await waitForPath(`/player/${friend.id}`);
  await press('Nudge');
  await screen.findByText(`You nudged ${friend.username}`);
  await press('Nudge');
  await screen.findByText(/^Already nudged/);

  go('/leaderboard');
  await press('Friends', 'radio');
  await screen.findByLabelText(`Rank 2, ${friend.username}, 0 XP`);
  go('/feed');
  await screen.findByText('Nothing here yet');
  go('/challenges');
  await screen.findByLabelText('Bronze Steady, 0 of 7 days in a row, locked');
});
