import type { ReactNode } from 'react';

import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

/** Labelled figures in equal columns, for use inside a card. */
export function Figures({
  figures,
}: {
  figures: readonly { label: string; value: string | number }[];
}): ReactNode {
  return (
    <Row align="flex-start">
      {figures.map(({ label, value }) => (
        <Column key={label} fill accessible aria-label={`${label} ${value}`}>
          <Text size="caption" color="text3">
            {label}
          </Text>
          <Text size="title" weight="700">
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
