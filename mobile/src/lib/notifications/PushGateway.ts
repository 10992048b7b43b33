import type { Message } from '@tracker/core/reminders/message';
import type { Alarm } from '@tracker/core/reminders/schedule';

/** `inApp`: this platform can only show notices while the app is open. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'inApp';

export interface PlannedAlarm extends Alarm {
  message: Message;
}

/** The device's side of notifications. A hosted push service would be another implementation. */
export interface PushGateway {
  /** The token that names this device to the server. */
  register(): Promise<string>;
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Shows a message now. */
  present(id: string, message: Message): Promise<void>;
  /** Makes these, given soonest first, the device's only alarms. */
  schedule(alarms: PlannedAlarm[]): Promise<void>;
  /** Removes all that is scheduled or showing. */
  clear(): Promise<void>;
  /** Reports each tap once, the one that opened the app included. Returns its undoing. */
  onTap(listener: (payload: unknown) => void): () => void;
}
