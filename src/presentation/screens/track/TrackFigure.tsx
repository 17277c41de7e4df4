import type { ReactNode } from 'react';

import { Column } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';

interface TrackFigureProps {
  label: string;
  value: string;
  unit?: string;
  size?: 'title' | 'display';
}

/** One labelled figure. Figures in a Row share its width equally. */
export function TrackFigure({ label, value, unit, size = 'display' }: TrackFigureProps): ReactNode {
  return (
    <Column accessible fill aria-label={[label, value, unit].filter(Boolean).join(' ')}>
      <Text size="caption" color="text3">
        {label}
      </Text>
      <Quantity value={value} unit={unit} size={size} />
    </Column>
  );
}
