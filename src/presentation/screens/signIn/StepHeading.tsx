import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface StepHeadingProps {
  step: 1 | 2;
  title: string;
  description: string;
}

export function StepHeading({ step, title, description }: StepHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="flex-start" gap={spacing.xs}>
      <Pill tone="primary" label={t('signIn.step', { step })} />
      <Text role="heading" size="large" weight="700">
        {title}
      </Text>
      <Text size="small" color="text2">
        {description}
      </Text>
    </Column>
  );
}
