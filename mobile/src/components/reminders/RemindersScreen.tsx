import { isPaused, messageOf } from '@tracker/core/reminders/message';
import type { Reminder } from '@tracker/core/reminders/reminders';
import {
  describeWeekdays,
  hasPassed,
  MOST_ALARMS,
  planAlarms,
} from '@tracker/core/reminders/schedule';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalMinute } from '@/hooks/useLocalMinute';
import { put, saveRecords, useRecordList, useRecords } from '@/store/records';
import { deleteWithUndo } from '@/store/undo';
import { REMINDER_TYPES } from './reminderForm';

const ADD = { label: 'Add reminder', onPress: () => router.push('/reminders/edit') };

export function RemindersScreen() {
  const now = useLocalMinute();
  const reminders = [...useRecordList('reminder')].sort((a, b) => a.time.localeCompare(b.time));
  if (reminders.length === 0) {
    return (
      <Screen title="Reminders">
        <EmptyState
          icon="alarm-outline"
          title="No reminders yet"
          help="Get a prompt to log food, drink water or keep a habit."
          action={ADD}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Reminders" footer={<Button icon="add" {...ADD} />}>
      <PermissionNotice />
      {planAlarms(reminders, now).length > MOST_ALARMS && (
        <Notice
          kind="warning"
          message={`A phone holds the next ${MOST_ALARMS} alerts. Open the app often so that the rest are set.`}
        />
      )}
      <CardList>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} passed={hasPassed(reminder, now)} />
        ))}
      </CardList>
    </Screen>
  );
}

function ReminderRow({ reminder, passed }: { reminder: Reminder; passed: boolean }) {
  const { id, type, time, onceDate, weekdays, enabled } = reminder;
  const habits = useRecords('habit');
  const { title } = messageOf(reminder, habits);
  const days = onceDate ? format(parseISO(onceDate), 'EEE d MMM') : describeWeekdays(weekdays);
  const edit = (more = {}) => router.push({ pathname: '/reminders/edit', params: { id, ...more } });
  const setEnabled = (on: boolean) => saveRecords([put('reminder', { ...reminder, enabled: on })]);
  return (
    <SwipeToDelete name={title} onDelete={() => deleteWithUndo('reminder', reminder, 'Reminder')}>
      <SwitchRow
        icon={REMINDER_TYPES[type].icon}
        hue={REMINDER_TYPES[type].hue}
        title={title}
        detail={isPaused(reminder, habits) ? 'Paused: its habit is archived' : `${time} · ${days}`}
        value={enabled && !passed}
        // One that has fired needs a new date before it can be on again.
        onChange={passed ? () => edit({ turnOn: 'yes' }) : setEnabled}
        onPress={() => edit()}
      />
    </SwipeToDelete>
  );
}
