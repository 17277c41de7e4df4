import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SiteEvent } from '../../../data/events/eventCache';
import { parsePhotoUrl } from '../../../data/events/eventPhotos';
import { useDeleteEvent } from '../../../data/queries/events';
import { useCurrentUser } from '../../../data/ServicesContext';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ConfirmSheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { EventCard } from './EventCard';

function DeleteEventSheet({ event, onClose }: { event: SiteEvent; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const deleteEvent = useDeleteEvent(event);
  return (
    <ConfirmSheet
      icon="delete-outline"
      tone="danger"
      title={t('events.delete.title')}
      description={t('events.delete.description')}
      confirmLabel={t('events.delete.confirm')}
      needsConnection
      isLoading={deleteEvent.isPending}
      error={deleteEvent.error}
      onConfirm={() => deleteEvent.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function UploadedEventCard({ event, siteName }: { event: SiteEvent; siteName: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const now = useNow();
  const [isDeleting, setIsDeleting] = useState(false);
  const content = { type: event.type, note: event.note, photos: event.photoUrls.map(parsePhotoUrl) };
  const isEditable = event.authorId === user.id && now <= Date.parse(event.editableUntil);
  const subtitle = [
    event.authorName,
    formatDateTime(t, event.occurredAt, now),
    event.updatedAt !== event.createdAt && t('events.edited'),
  ]
    .filter(Boolean)
    .join(' · ');
  const openForm = (): void =>
    navigation.navigate('EventForm', {
      site: { id: event.siteId, name: siteName },
      event: { id: event.id, content, isQueued: false },
    });
  return (
    <>
      <EventCard
        content={content}
        subtitle={subtitle}
        trailing={
          isEditable && (
            <Row gap={0} style={styles.actions}>
              <IconButton icon="edit" color="text3" label={t('common.edit')} onPress={openForm} />
              <IconButton
                icon="delete-outline"
                color="text3"
                label={t('common.delete')}
                onPress={() => setIsDeleting(true)}
              />
            </Row>
          )
        }
      />
      {isDeleting && <DeleteEventSheet event={event} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
});
