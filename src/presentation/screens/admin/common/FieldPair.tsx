import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { Column, Row } from '../../../components/Layout';
import { COMPACT_SPACING } from '../../../theme/tokens';

/** Two fields side by side. */
export function FieldPair({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap={COMPACT_SPACING} align="flex-start">
      {Children.map(children, child => (
        <Column fill>{child}</Column>
      ))}
    </Row>
  );
}
