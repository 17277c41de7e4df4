import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTracks, useWaitingTracks } from '../../../data/queries/tracks';
import { useCurrentUser } from '../../../data/ServicesContext';
import { convertToTrack, type Track, trackKeys } from '../../../data/tracks/trackUploads';
import { useRecording } from '../../../data/tracks/useRecorder';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { TrackCard } from './TrackCard';

export function TrackHistoryScreen({ navigation, route }: ScreenProps<'TrackHistory'>): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { userId = currentUser.id, userName } = route.params ?? {};
  const recording = useRecording();
  const waitingTracks = useWaitingTracks();

  // The phone's own copy of a track is newer than the server's, and replaces it in the list.
  const localTracks = [
    ...(recording ? [convertToTrack(recording, null)] : []),
    ...[...waitingTracks].reverse(),
  ].filter(track => track.userId === userId);
  const tracksQuery = useTracks(
    userId,
    localTracks.map(track => track.id),
  );
  useRefetchOnFocus(trackKeys.all);

  function openTrack({ id }: Track): void {
    if (id === recording?.id) {
      navigation.navigate('Track', undefined, { pop: true });
    } else {
      navigation.navigate('TrackReplay', { trackId: id, userName });
    }
  }

  const localCards = localTracks.map(track => (
    <TrackCard
      key={track.id}
      track={track}
      isWaiting={track.status === 'finished'}
      onPress={() => openTrack(track)}
    />
  ));
  return (
    <Screen title={t('track.history.title')} subtitle={userName} dataUpdatedAt={tracksQuery.dataUpdatedAt}>
      <PagedList
        query={tracksQuery}
        header={localCards.length > 0 && localCards}
        renderItem={track => <TrackCard track={track} onPress={() => openTrack(track)} />}
        emptyState={
          localCards.length > 0 ? (
            <View />
          ) : (
            <EmptyState
              icon="route"
              title={t('track.history.emptyTitle')}
              description={
                userName
                  ? t('track.history.emptyDescriptionForUser', { name: userName })
                  : t('track.history.emptyDescription')
              }
            />
          )
        }
      />
    </Screen>
  );
}
