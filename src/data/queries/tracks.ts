import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getData } from '../api/client';
import { useServices } from '../ServicesContext';
import {
  selectTrackUploads,
  type Track,
  trackKeys,
  type TrackPoint,
  type TrackUpload,
} from '../tracks/trackUploads';
import { cursorPaging, fetchAllPages, type Page, type PagedQuery } from './paging';

export function useTracks(userId: string, excludedIds: readonly string[]): PagedQuery<Page<Track>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: trackKeys.list(userId),
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET('/tracks', { params: { query: { userId, cursor } } })),
    select: data => ({
      ...data,
      pages: data.pages.map(page => ({
        ...page,
        items: page.items.filter(({ id }) => !excludedIds.includes(id)),
      })),
    }),
    ...cursorPaging,
  });
}

/** `enabled` is false for a track that the server does not have in full yet. */
export function useTrack(trackId: string, enabled: boolean): UseQueryResult<Track> {
  const { api } = useServices();
  return useQuery({
    queryKey: trackKeys.detail(trackId),
    queryFn: () => getData(api.GET('/tracks/{track_id}', { params: { path: { track_id: trackId } } })),
    enabled,
  });
}

/** Fetches the points unless the cache has as many as `track`. */
export function useTrackPoints(trackId: string, track: Track | undefined): UseQueryResult<TrackPoint[]> {
  const { api } = useServices();
  const path = { track_id: trackId };
  return useQuery({
    queryKey: trackKeys.points(trackId),
    queryFn: () =>
      fetchAllPages(query => getData(api.GET('/tracks/{track_id}/points', { params: { path, query } }))),
    enabled: query => track !== undefined && query.state.data?.length !== track.pointCount,
  });
}

/** The signed-in user's track batches that the server has not confirmed, oldest first. */
export function useTrackUploads(): TrackUpload[] {
  const items = useStore(useServices().uploadQueue.store, state => state.items);
  return useMemo(() => selectTrackUploads(items), [items]);
}

/** The finished tracks that are waiting in the upload queue, as the phone recorded them. */
export function useWaitingTracks(): Track[] {
  const uploads = useTrackUploads();
  return useMemo(
    () => uploads.map(upload => upload.track).filter(track => track.status === 'finished'),
    [uploads],
  );
}
