import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mailDeliveryKeys, useMailDeliveries } from '../../../data/queries/escalation';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { MailDeliveryCard } from './MailDeliveryCard';
import { TestMailCard } from './TestMailCard';

const VIEWS = ['all', 'failures'] as const;

export function MailDeliveryScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const deliveriesQuery = useMailDeliveries(view === 'failures');
  useRefetchOnFocus(mailDeliveryKeys.all);
  const retryingCount = deliveriesQuery.data?.pages[0].retryingCount ?? 0;
  return (
    <Screen title={t('escalation.title')} dataUpdatedAt={deliveriesQuery.dataUpdatedAt}>
      <PagedList
        query={deliveriesQuery}
        renderItem={delivery => <MailDeliveryCard delivery={delivery} now={now} />}
        skeletonHeights={[104, 104, 104]}
        header={
          <>
            {retryingCount > 0 && (
              <Notice tone="danger" message={t('escalation.retrying', { count: retryingCount })} />
            )}
            <TestMailCard />
            <Section title={t('escalation.history')}>
              <SegmentedControl
                options={VIEWS.map(value => ({ value, label: t(`escalation.views.${value}.label`) }))}
                value={view}
                onChange={setView}
              />
            </Section>
          </>
        }
        emptyState={
          <EmptyState
            icon={view === 'all' ? 'mail-outline' : 'mark-email-read'}
            title={t(`escalation.views.${view}.empty`)}
            description={t(`escalation.views.${view}.emptyHint`)}
          />
        }
      />
    </Screen>
  );
}
