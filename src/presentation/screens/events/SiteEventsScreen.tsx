import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermanentRefusal } from '../../../data/api/errors';
import { isEventItem } from '../../../data/events/eventUpload';
import { useSiteEvents } from '../../../data/queries/events';
import { useSite } from '../../../data/queries/sites';
import { useUploadGroups } from '../../../data/uploads/useUploadGroups';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { QueuedEventCard } from './QueuedEventCard';
import { UploadedEventCard } from './UploadedEventCard';

export function SiteEventsScreen({ route, navigation }: ScreenProps<'SiteEvents'>): ReactNode {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const siteName = useSite(siteId).data?.name ?? '';
  const eventsQuery = useSiteEvents(siteId);
  const queuedEvents = useUploadGroups()
    .flatMap(group => group.items.filter(isEventItem).map(item => ({ group, event: item.payload })))
    .filter(({ event }) => event.siteId === siteId)
    .reverse();
  // After a lost response an event is both queued and on the server. The queued version is the newer.
  const isQueued = (eventId: string): boolean => queuedEvents.some(({ event }) => event.id === eventId);
  return (
    <Screen
      title={t('events.title')}
      subtitle={siteName}
      dataUpdatedAt={eventsQuery.dataUpdatedAt}
      footer={
        !isPermanentRefusal(eventsQuery.error) && (
          <Button
            icon="add"
            size="large"
            label={t('events.add')}
            onPress={() => navigation.navigate('EventForm', { site: { id: siteId, name: siteName } })}
          />
        )
      }
    >
      <PagedList
        query={eventsQuery}
        skeletonHeights={[190, 110, 110, 110]}
        header={
          queuedEvents.length > 0 &&
          queuedEvents.map(({ event, group }) => (
            <QueuedEventCard key={event.id} event={event} group={group} />
          ))
        }
        renderItem={event =>
          isQueued(event.id) ? <></> : <UploadedEventCard event={event} siteName={siteName} />
        }
        emptyState={
          queuedEvents.length > 0 ? (
            <></>
          ) : (
            <EmptyState
              icon="event-note"
              title={t('events.emptyTitle')}
              description={t('events.emptyDescription')}
            />
          )
        }
      />
    </Screen>
  );
}
