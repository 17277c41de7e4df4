import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Site } from '../../../data/api/types';
import { computeBounds } from '../../../domain/geography';
import { spacing } from '../../theme/tokens';
import { SiteCard } from '../sites/SiteCard';
import { MapView } from './MapView';
import { useMapCamera } from './useMapCamera';
import { useSiteMarkers } from './useSiteMarkers';

/** Fills its parent. A pin opens a summary card, and the card opens the site. */
export function SiteMap({ sites }: { sites: readonly Site[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const camera = useMapCamera(useMemo(() => computeBounds(sites), [sites]));
  // A changed filter recenters the map. A changed status leaves it where the user put it.
  const { fitContent } = camera;
  useEffect(fitContent, [fitContent, sites.length]);
  const markers = useSiteMarkers(sites, camera, { selectedIds, onSelect: setSelectedIds });
  const selectedSites = useMemo(
    () => sites.filter(site => selectedIds.includes(site.id)),
    [sites, selectedIds],
  );
  return (
    <MapView
      label={t('map.siteMap')}
      camera={camera}
      markers={markers}
      onPress={() => setSelectedIds([])}
      popup={
        selectedSites.length > 0 && (
          <FlatList
            data={selectedSites}
            renderItem={({ item }) => <SiteCard site={item} />}
            style={styles.cards}
            contentContainerStyle={styles.cardsContent}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The margin and padding cancel, which leaves room for the cards' shadows.
  cards: { margin: -spacing.xs, maxHeight: 220 },
  cardsContent: { gap: spacing.sm, padding: spacing.xs },
});
