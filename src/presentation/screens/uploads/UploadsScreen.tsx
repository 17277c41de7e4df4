import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { isEventItem } from '../../../data/events/eventUpload';
import { type UploadGroup, useUploadGroups } from '../../../data/uploads/useUploadGroups';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { pageStyles, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../i18n/timeFormat';
import { QueuedEventCard } from '../events/QueuedEventCard';
import { UploadControls } from './UploadControls';
import { UploadStatusPill } from './UploadStatusPill';

function UploadCard({ group }: { group: UploadGroup }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [firstItem] = group.items;
  if (isEventItem(firstItem)) {
    return <QueuedEventCard event={firstItem.payload} group={group} hasSiteName />;
  }
  return (
    <TitledCard
      icon="route"
      title={t('uploads.track')}
      subtitle={formatDateTime(t, firstItem.enqueuedAt, now)}
      trailing={<UploadStatusPill group={group} />}
    >
      <Text color="text2">{t('uploads.remainingParts', { count: group.items.length })}</Text>
      <UploadControls group={group} />
    </TitledCard>
  );
}

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation();
  const groups = useUploadGroups();
  const refusedGroups = groups.filter(group => group.status === 'refused');
  const pendingGroups = groups.filter(group => group.status !== 'refused');
  return (
    <Screen title={t('uploads.title')}>
      <FlatList
        data={[...refusedGroups, ...pendingGroups]}
        keyExtractor={group => group.id}
        renderItem={({ item }) => <UploadCard group={item} />}
        ListHeaderComponent={
          pendingGroups.length > 0 ? (
            <Notice tone="neutral" icon="cloud-upload" message={t('uploads.explanation')} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title={t('uploads.emptyTitle')}
            description={t('uploads.emptyDescription')}
          />
        }
        contentContainerStyle={pageStyles.content}
      />
    </Screen>
  );
}
