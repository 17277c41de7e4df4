import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventContent } from '../../../data/events/saveEvent';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { EVENT_TYPE_APPEARANCE } from './appearance';
import { PhotoRow } from './PhotoRow';

interface EventCardProps extends PropsWithChildren {
  content: EventContent;
  subtitle: string;
  siteName?: string;
  trailing?: ReactNode;
}

/** What an uploaded and a queued event have in common. `children` follow the photos. */
export function EventCard({ content, subtitle, siteName, trailing, children }: EventCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledCard
      {...EVENT_TYPE_APPEARANCE[content.type]}
      title={t(`events.types.${content.type}`)}
      subtitle={subtitle}
      trailing={trailing}
    >
      {siteName ? <Text weight="600">{siteName}</Text> : null}
      <Text selectable>{content.note}</Text>
      {content.photos.length > 0 && <PhotoRow photos={content.photos} />}
      {children}
    </TitledCard>
  );
}
