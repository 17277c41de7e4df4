import type { ReactNode } from 'react';

import { COMPACT_SPACING, type Tone } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface CardHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function CardHeading({ icon, tone, title, subtitle, trailing }: CardHeadingProps): ReactNode {
  return (
    <Row gap={COMPACT_SPACING}>
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Text weight="600">{title}</Text>
        <Text size="small" color="text3">
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
