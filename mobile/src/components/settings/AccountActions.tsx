import { useMutation } from '@tanstack/react-query';
import { formatCount } from '@tracker/core/format';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { deleteAccount, signOut, signOutEverywhere } from '@/store/session';
import { useSyncStatus } from '@/store/sync';
import { showFailure, showToast } from '@/store/toast';

export function AccountActions() {
  const unsent = useSyncStatus((status) => status.unsentCount + status.refused.length);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('Your account and its data are deleted'),
    onError: showFailure,
  });
  const everywhere = useMutation({ mutationFn: signOutEverywhere, onError: showFailure });

  async function askToSignOut() {
    const agreed = await confirm({
      title: 'Sign out?',
      icon: 'log-out-outline',
      message: unsent
        ? `This device keeps ${formatCount(unsent, 'unsent change')} for your next sign-in here. Reminders stop until then.`
        : 'Your data stays in your account. Reminders stop on this device until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (agreed) await signOut();
  }

  async function askToSignOutEverywhere() {
    const agreed = await confirm({
      title: 'Sign out everywhere?',
      icon: 'log-out-outline',
      message:
        'Every device is signed out, this one too. Each keeps its unsent changes for your next sign-in there.',
      confirmLabel: 'Sign out all devices',
    });
    if (agreed) everywhere.mutate();
  }

  async function askToDelete() {
    const agreed = await confirm({
      title: 'Delete your account?',
      message:
        'Your diary, workouts, habits, weight, XP and friendships are deleted at once, here and on the server. This cannot be undone.',
      confirmLabel: 'Delete everything',
      destructive: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <>
      <Button look="outline" label="Sign out" onPress={askToSignOut} />
      <Button
        look="outline"
        label="Sign out everywhere"
        busy={everywhere.isPending}
        onPress={askToSignOutEverywhere}
      />
      <Button
        look="destructive"
        label="Delete account"
        busy={deletion.isPending}
        onPress={askToDelete}
      />
    </>
  );
}
