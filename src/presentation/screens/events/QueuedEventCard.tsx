import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedEvent } from '../../../data/events/eventUpload';
import type { UploadGroup } from '../../../data/uploads/useUploadGroups';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { UploadControls } from '../uploads/UploadControls';
import { UploadStatusPill } from '../uploads/UploadStatusPill';
import { EventCard } from './EventCard';

interface QueuedEventCardProps {
  event: QueuedEvent;
  group: UploadGroup;
  hasSiteName?: boolean;
}

export function QueuedEventCard({ event, group, hasSiteName }: QueuedEventCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const time = formatDateTime(t, event.occurredAt, useNow());
  const content = { type: event.type, note: event.note, photos: event.photos };
  const openForm = (): void =>
    navigation.navigate('EventForm', {
      site: { id: event.siteId, name: event.siteName },
      event: { id: event.id, content, isQueued: true },
    });
  return (
    <EventCard
      content={content}
      subtitle={time}
      siteName={hasSiteName ? event.siteName : undefined}
      trailing={<UploadStatusPill group={group} />}
    >
      <UploadControls group={group} onEdit={openForm} />
    </EventCard>
  );
}
