import type { EventContent } from '../../../data/events/saveEvent';
import type { ScreenMap } from '../../navigation/types';
import { EventFormScreen } from './EventFormScreen';
import { SiteEventsScreen } from './SiteEventsScreen';

export type EventRoutes = {
  SiteEvents: { siteId: string };
  EventForm: {
    site: { id: string; name: string };
    /** Absent for a new event. */
    event?: { id: string; content: EventContent; isQueued: boolean };
  };
};

export const eventScreens: ScreenMap<EventRoutes> = {
  SiteEvents: SiteEventsScreen,
  EventForm: EventFormScreen,
};
