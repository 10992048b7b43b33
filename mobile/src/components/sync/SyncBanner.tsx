import { formatCount } from '@tracker/core/format';
import { WAITS_MS } from '@tracker/core/waits';
import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLasting } from '@/hooks/useLasting';
import { useSession } from '@/store/session';
import { syncNow, useSyncStatus } from '@/store/sync';
import { column, space } from '@/theme/tokens';
import { LostAccountOffer } from './LostAccountOffer';
import { useFirstPull } from './useFirstPull';

const RETRY = { label: 'Retry', onPress: () => void syncNow() };

/** Under every screen's header: whatever keeps this device and the server apart. */
export function SyncBanner() {
  const onboarded = useSession(({ status, me }) => status === 'signedIn' && !!me?.username);
  const offline = useSyncStatus((status) => status.offline);
  const failure = useSyncStatus((status) => status.syncFailure);
  const slow = useLasting(useFirstPull(), WAITS_MS.slowPull);
  const progress = useSyncStatus((status) => status.pullProgress) ?? (slow ? 0 : null);
  const refused = useSyncStatus((status) => status.refused.length);
  const daysAhead = useSyncStatus((status) => status.daysAhead);
  const lostAccount = useSyncStatus((status) => status.lostAccount);
  const hasNews = offline || failure || progress !== null || refused || daysAhead;
  if (!lostAccount && !(onboarded && hasNews)) return null;

  return (
    <View style={styles.banner}>
      {lostAccount && <LostAccountOffer {...lostAccount} />}
      {daysAhead !== 0 && <WrongClockNotice daysAhead={daysAhead} />}
      {offline && <OfflineNotice />}
      {!!failure && <Notice kind="warning" message={`Not synced. ${failure}`} action={RETRY} />}
      {progress !== null && (
        <>
          <Notice icon="cloud-download-outline" message="Fetching your history…" />
          <ProgressBar label="History fetched" value={progress} max={1} height={4} />
        </>
      )}
      {refused > 0 && <RefusedNotice count={refused} />}
    </View>
  );
}

function OfflineNotice() {
  const unsent = useSyncStatus((status) => status.unsentCount);
  const waiting = unsent ? formatCount(unsent, 'change') : 'What you log';
  return (
    <Notice kind="warning" icon="cloud-offline" message={`Offline. ${waiting} will sync later.`} />
  );
}

function WrongClockNotice({ daysAhead }: { daysAhead: number }) {
  const howFar = `${formatCount(Math.abs(daysAhead), 'day')} ${daysAhead > 0 ? 'ahead' : 'behind'}`;
  return (
    <Notice
      kind="warning"
      icon="time-outline"
      message={`This device's date is ${howFar}, so logs go to the wrong day. Correct it in the device's settings.`}
    />
  );
}

function RefusedNotice({ count }: { count: number }) {
  if (usePathname() === '/refused') return null;
  return (
    <Notice
      kind="error"
      message={`The server refused ${formatCount(count, 'change')}.`}
      action={{ label: 'Review', onPress: () => router.push('/refused') }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { ...column, gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
