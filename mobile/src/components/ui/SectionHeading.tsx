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
    <Row wrap>
      <Column gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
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
