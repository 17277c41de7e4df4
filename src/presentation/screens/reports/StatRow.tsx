import type { ReactNode } from 'react';

import { Column, Row } from '../../components/Layout';
import { type ContentColor, Text } from '../../components/Text';

interface Stat {
  label: string;
  value: string | number;
  color?: ContentColor;
}

/** Labelled values in equal columns, for use inside a card. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Row align="flex-start">
      {stats.map(({ label, value, color }) => (
        <Column key={label} fill accessible aria-label={`${label} ${value}`}>
          <Text size="caption" color="text3">
            {label}
          </Text>
          <Text size="title" weight="700" color={color}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
