import type { Message } from '@tracker/core/reminders/message';
import { create } from 'zustand';

/** Messages shown inside the app, oldest first, where the system cannot show them. */
export const useNotices = create<{ notices: (Message & { id: string })[] }>(() => ({
  notices: [],
}));

export const dismissNotice = (id: string) =>
  useNotices.setState(({ notices }) => ({ notices: notices.filter((each) => each.id !== id) }));

export function addNotice(id: string, message: Message) {
  dismissNotice(id);
  useNotices.setState(({ notices }) => ({ notices: [...notices, { ...message, id }] }));
}

export const clearNotices = () => useNotices.setState({ notices: [] });
