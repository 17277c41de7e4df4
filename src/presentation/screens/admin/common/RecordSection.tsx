import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { RowGroup } from '../../../components/ListRow';
import { Section } from '../../../components/Section';

interface RecordSectionProps extends PropsWithChildren {
  title: string;
  notice?: ReactNode;
  action: { icon: IconName; label: string; onPress: () => void };
}

/** A titled card of rows that ends in the button for adding to it. */
export function RecordSection({ title, notice, action, children }: RecordSectionProps): ReactNode {
  return (
    <Section title={title}>
      {notice}
      <RowGroup>
        {children}
        <Button {...action} variant="text" size="large" />
      </RowGroup>
    </Section>
  );
}
