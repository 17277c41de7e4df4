import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type BulkAcknowledgment, useAcknowledgeAlarms } from '../../../data/queries/alarms';
import { useIsOnline } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';

// The server's limit for one request.
const MAX_ALARM_COUNT = 500;

interface BulkAcknowledgeBarProps {
  selectableIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onAcknowledged: (result: BulkAcknowledgment) => void;
}

export function BulkAcknowledgeBar({
  selectableIds,
  selectedIds,
  onChange,
  onAcknowledged,
}: BulkAcknowledgeBarProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const acknowledge = useAcknowledgeAlarms();
  const allIds = selectableIds.slice(0, MAX_ALARM_COUNT);
  const isAllSelected = allIds.every(id => selectedIds.includes(id));
  return (
    <>
      <ErrorNotice error={acknowledge.error} />
      <Row align="stretch">
        <Button
          size="large"
          variant="tinted"
          label={t(isAllSelected ? 'common.clear' : 'alarms.bulk.selectAll')}
          onPress={() => onChange(isAllSelected ? [] : allIds)}
        />
        <Button
          size="large"
          label={
            selectedIds.length > 0
              ? t('alarms.bulk.acknowledge', { count: selectedIds.length })
              : t('alarms.bulk.noneSelected')
          }
          disabled={!isOnline || selectedIds.length === 0}
          isLoading={acknowledge.isPending}
          onPress={() => acknowledge.mutate(selectedIds, { onSuccess: onAcknowledged })}
          style={styles.submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
