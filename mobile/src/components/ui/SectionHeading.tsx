import type { ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  overline?: string;
  action?: ReactNode;
}

export function SectionHeading({ title, overline, action }: SectionHeadingProps) {
  return (
    <Row>
      <Column gap="none" grow>
        {!!overline && (
          <Text variant="overline" tone="accent">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}
