import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGatewayStatus } from '../../../data/queries/gateway';
import { useSite } from '../../../data/queries/sites';
import { QueryContent } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../../navigation/types';
import { GatewayKeySheet } from './GatewayKeySheet';
import { GatewaySummary } from './GatewaySummary';
import { HttpSetup } from './HttpSetup';
import { LoggerSetup } from './LoggerSetup';
import { RejectionList } from './RejectionList';
import { UnbindLoggerSheet } from './UnbindLoggerSheet';

const PROTOCOLS = ['http', 'hj212'] as const;
type Protocol = (typeof PROTOCOLS)[number];

export function GatewayScreen({ route }: ScreenProps<'Gateway'>): ReactNode {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const siteQuery = useSite(siteId);
  const statusQuery = useGatewayStatus(siteId, useIsFocused());
  const [selectedProtocol, setSelectedProtocol] = useState<Protocol | null>(null);
  const [openSheet, setOpenSheet] = useState<'key' | 'unbind' | null>(null);
  const protocol = selectedProtocol ?? (statusQuery.data?.logger ? 'hj212' : 'http');
  const closeSheet = (): void => setOpenSheet(null);

  function requestUnbind(): void {
    setSelectedProtocol('hj212');
    setOpenSheet('unbind');
  }

  return (
    <Screen
      title={t('gateway.title')}
      subtitle={siteQuery.data?.name}
      dataUpdatedAt={statusQuery.dataUpdatedAt}
    >
      <ScrollBody onRefresh={() => Promise.all([statusQuery.refetch(), siteQuery.refetch()])}>
        <QueryContent query={statusQuery} skeletonHeights={[76, 72, 140, 200]}>
          {status => {
            const hasRejections = status.rejections.length > 0;
            const rejectionSection = (
              <Section title={t('gateway.rejections.title')}>
                <RejectionList rejections={status.rejections} />
              </Section>
            );
            return (
              <>
                <GatewaySummary status={status} />
                {hasRejections && rejectionSection}
                <Section title={t('gateway.connection')}>
                  <SegmentedControl
                    options={PROTOCOLS.map(value => ({ value, label: t(`gateway.protocols.${value}`) }))}
                    value={protocol}
                    onChange={setSelectedProtocol}
                  />
                  {protocol === 'hj212' ? (
                    <LoggerSetup siteId={siteId} status={status} onRequestUnbind={requestUnbind} />
                  ) : (
                    <QueryContent query={siteQuery} skeletonHeights={[128, 200]}>
                      {site => (
                        <HttpSetup
                          site={site}
                          hasKey={status.hasKey}
                          onRequestKey={() => setOpenSheet('key')}
                        />
                      )}
                    </QueryContent>
                  )}
                </Section>
                {!hasRejections && rejectionSection}
              </>
            );
          }}
        </QueryContent>
      </ScrollBody>
      {openSheet === 'key' && siteQuery.data && statusQuery.data && (
        <GatewayKeySheet site={siteQuery.data} hasKey={statusQuery.data.hasKey} onClose={closeSheet} />
      )}
      {openSheet === 'unbind' && (
        <UnbindLoggerSheet siteId={siteId} siteName={siteQuery.data?.name} onClose={closeSheet} />
      )}
    </Screen>
  );
}
