import { useMutation } from '@tanstack/react-query';
import { formatQuantity } from '@tracker/core/format';
import { router } from 'expo-router';
import { WEIGHT_UNITS } from '@/components/account/goalForms';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { muteFriends, useFriendsMuted } from '@/components/notifications/useInbox';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { updateMe, useMe } from '@/store/session';
import { showFailure } from '@/store/toast';
import { AccountActions } from './AccountActions';

export function SettingsScreen() {
  const me = useMe();
  const muted = useFriendsMuted();
  const change = useMutation({ mutationFn: updateMe, onError: showFailure });
  return (
    <Screen title="Settings" subtitle={`Signed in as ${me.username}`}>
      <CardList>
        <ListRow
          icon="flag"
          title="Goals"
          detail={`${formatQuantity(me.calorieGoal, 'kcal')} · ${formatQuantity(me.waterGoalMl, 'ml')} · macros · weight`}
          onPress={() => router.push('/settings/goals')}
        />
        <ListRow
          icon="library"
          hue="good"
          title="Data credits"
          detail="Where foods and places come from"
          onPress={() => router.push('/settings/credits')}
        />
      </CardList>

      <Column gap="sm">
        <SectionHeading title="Weight unit" />
        <Segmented
          label="Weight unit"
          options={WEIGHT_UNITS}
          value={change.isPending ? change.variables.weightUnit : me.weightUnit}
          onChange={(weightUnit) => change.mutate({ weightUnit })}
        />
      </Column>

      <Column gap="sm">
        <SectionHeading title="Notifications" />
        <PermissionNotice />
        <CardList>
          <SwitchRow
            icon="people"
            hue="second"
            title="Nudges and friend requests"
            value={!muted}
            onChange={(on) => muteFriends(!on)}
          />
          <ListRow
            icon="alarm"
            hue="bad"
            title="Reminders"
            onPress={() => router.push('/reminders')}
          />
        </CardList>
      </Column>

      <Column gap="sm">
        <SectionHeading title="Account" />
        <AccountActions />
      </Column>
    </Screen>
  );
}
