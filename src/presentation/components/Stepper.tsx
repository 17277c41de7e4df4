import type { PropsWithChildren, ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface StepperProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (step: -1 | 1) => void;
}

/** Previous and next buttons around the current item, such as a month. */
export function Stepper({
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
  children,
}: StepperProps): ReactNode {
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Column fill>{children}</Column>
      <IconButton icon="chevron-right" label={nextLabel} disabled={!hasNext} onPress={() => onStep(1)} />
    </Row>
  );
}
