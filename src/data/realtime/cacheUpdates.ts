import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '../../domain/platform';
import { sortByName } from '../../domain/sorting';
import { createThrottle } from '../../domain/throttle';
import type { Site } from '../api/types';
import { alarmKeys } from '../queries/alarms';
import { alarmMailKeys } from '../queries/escalation';
import { messageKeys } from '../queries/messages';
import { siteKeys } from '../queries/sites';
import { refreshQueries, runAfterFetch } from '../queryClient';
import type { Services } from '../services';
import type { RealtimeEvent } from './events';

// Paged lists are ordered and filtered by the server, so they are refetched, at most this often.
const LIST_REFRESH_INTERVAL_MS = 1_000;
const RESYNC_INTERVAL_MS = 3_000;
const ALARM_LISTS_KEY = [...alarmKeys.all, 'list'];

/** Replaces the data of a query that exists. Structural sharing keeps the identity of unchanged parts. */
function replaceData(queryClient: QueryClient, queryKey: QueryKey, data: unknown): void {
  const query = queryClient.getQueryCache().get(queryClient.defaultQueryOptions({ queryKey }).queryHash);
  if (query) {
    runAfterFetch(query, () => query.setData(data, { manual: true }));
  }
}

function patchSiteList(queryClient: QueryClient, patch: (sitesById: Map<string, Site>) => void): void {
  const query = queryClient.getQueryCache().find({ queryKey: siteKeys.list });
  if (!query) {
    return;
  }
  runAfterFetch(query, () => {
    const { data, error, isInvalidated } = query.state;
    if (!data || error || isInvalidated) {
      // A patch would stamp outdated sites with the current time, which the offline banner shows.
      queryClient.invalidateQueries({ queryKey: siteKeys.list }, { cancelRefetch: false });
      return;
    }
    const previousSites = data as Site[];
    const sitesById = new Map(previousSites.map(site => [site.id, site]));
    patch(sitesById);
    const sites = [...sitesById.values()];
    // Each comparison of names is a native call in Hermes, so the list is sorted only when a name changed.
    const hasSameNames = sites.every((site, index) => site.name === previousSites[index]?.name);
    query.setData(hasSameNames ? sites : sortByName(sites), { manual: true });
  });
}

/** Applies each realtime event to the query cache. */
export function startCacheUpdates({ queryClient, realtime }: Services): Unsubscribe {
  const resync = createThrottle(() => refreshQueries(queryClient), RESYNC_INTERVAL_MS);
  const [alarmsRefresh, messagesRefresh] = [ALARM_LISTS_KEY, messageKeys.all].map(queryKey =>
    createThrottle(() => refreshQueries(queryClient, queryKey), LIST_REFRESH_INTERVAL_MS),
  );

  function applyEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case 'resync':
        resync.schedule();
        break;
      case 'messages':
        messagesRefresh.schedule();
        break;
      case 'alarms':
        for (const alarm of event.items) {
          replaceData(queryClient, alarmKeys.detail(alarm.id), alarm);
          refreshQueries(queryClient, alarmMailKeys.list(alarm.id));
        }
        alarmsRefresh.schedule();
        break;
      case 'siteDetails':
        event.items.forEach(site => replaceData(queryClient, siteKeys.detail(site.id), site));
        break;
      case 'sites':
        patchSiteList(queryClient, sitesById => event.items.forEach(site => sitesById.set(site.id, site)));
        event.items.forEach(site => refreshQueries(queryClient, siteKeys.data(site.id)));
        break;
      case 'siteRemovals':
        patchSiteList(queryClient, sitesById => event.items.forEach(site => sitesById.delete(site.id)));
        event.items.forEach(site => refreshQueries(queryClient, siteKeys.detail(site.id)));
        break;
      case 'siteActivities':
        patchSiteList(queryClient, sitesById => {
          for (const activity of event.items) {
            const site = sitesById.get(activity.id);
            if (site) {
              sitesById.set(site.id, { ...site, ...activity });
            }
          }
        });
        break;
    }
  }

  const unsubscribe = realtime.subscribe(applyEvent);
  return () => {
    unsubscribe();
    [resync, alarmsRefresh, messagesRefresh].forEach(throttle => throttle.cancel());
  };
}
