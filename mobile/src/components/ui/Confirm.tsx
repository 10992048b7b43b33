import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '@/theme/icons';
import { Button } from './Button';
import { Card } from './Card';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

interface ConfirmState {
  asked?: Question & { answer: (agreed: boolean) => void };
  /** iOS shows a modal over another only from inside it, so the newest host asks. */
  hosts: string[];
}

const useConfirmState = create<ConfirmState>(() => ({ hosts: [] }));

/** Asks in a bottom sheet, and gives whether the player agreed. */
export function confirm(question: Question) {
  Keyboard.dismiss();
  useConfirmState.getState().asked?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (agreed: boolean) => {
      useConfirmState.setState({ asked: undefined });
      resolve(agreed);
    };
    useConfirmState.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const id = useId();
  const asked = useConfirmState(({ asked, hosts }) => (hosts.at(-1) === id ? asked : undefined));

  useEffect(() => {
    useConfirmState.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useConfirmState.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = asked;
  return (
    <SheetFrame
      title={title}
      icon={asked.icon ?? (destructive ? 'warning-outline' : 'help-circle-outline')}
      hue={destructive ? 'bad' : 'accent'}
      onClose={() => answer(false)}
    >
      <Card inset>
        <Text tone="muted">{message}</Text>
      </Card>
      <Button
        label={confirmLabel}
        look={destructive ? 'destructive' : 'solid'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} look="outline" onPress={() => answer(false)} />
    </SheetFrame>
  );
}
