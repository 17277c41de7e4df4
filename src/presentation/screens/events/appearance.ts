import type { SiteEvent } from '../../../data/events/eventCache';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tokens';

export const EVENT_TYPES = [
  'inspection',
  'repair',
  'cleaning',
  'other',
] as const satisfies SiteEvent['type'][];

export const EVENT_TYPE_APPEARANCE: Record<SiteEvent['type'], { icon: IconName; tone: Tone }> = {
  inspection: { icon: 'fact-check', tone: 'primary' },
  repair: { icon: 'build', tone: 'warning' },
  cleaning: { icon: 'cleaning-services', tone: 'success' },
  other: { icon: 'notes', tone: 'neutral' },
};
