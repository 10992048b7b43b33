import { use, type ReactNode } from 'react';
import { Column } from '@/components/ui/Stack';
import { PressesIgnored } from '@/components/ui/Touchable';

interface InertProps {
  when: boolean;
  grow?: boolean;
  children: ReactNode;
}

/** Takes no press for a moment. It is not dimmed, which would flicker with every key. */
export function Inert({ when, grow, children }: InertProps) {
  const isIgnored = use(PressesIgnored) || when;
  return (
    <Column aria-disabled={when} aria-busy={when} grow={grow}>
      <PressesIgnored value={isIgnored}>{children}</PressesIgnored>
    </Column>
  );
}
