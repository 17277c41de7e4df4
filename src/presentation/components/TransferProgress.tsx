import type { ReactNode } from 'react';

import { spacing } from '../theme/tokens';
import { FractionBar } from './FractionBar';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function TransferProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={spacing.xs}
    >
      <Row justify="space-between">
        <Text size="small" color="text2">
          {label}
        </Text>
        <Text size="small" weight="600" color="primary">
          {`${percent}%`}
        </Text>
      </Row>
      <FractionBar fraction={fraction} />
    </Column>
  );
}
