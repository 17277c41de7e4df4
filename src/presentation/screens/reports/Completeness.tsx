import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FractionBar } from '../../components/FractionBar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

const MIN_ACCEPTABLE_FRACTION = 0.9;

export function Completeness({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  // Rounding down keeps a month with a gap from showing as 100%.
  const percentage = Math.floor(fraction * 1000) / 10;
  return (
    <Column gap={2}>
      <Row justify="space-between">
        <Text size="small" color="text2">
          {t('reports.completeness')}
        </Text>
        <Text size="small" weight="700">{`${percentage}%`}</Text>
      </Row>
      <FractionBar fraction={fraction} tone={fraction < MIN_ACCEPTABLE_FRACTION ? 'warning' : 'success'} />
    </Column>
  );
}
