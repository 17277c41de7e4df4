import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSites } from '../../../data/queries/sites';
import { useServices } from '../../../data/ServicesContext';
import type { LocationAdapters, LocationFix } from '../../../domain/adapters/location';
import { type Coordinate, extendBounds, roundCoordinate } from '../../../domain/geography';
import { MAX_ACCURACY_M } from '../../../domain/trackPath';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { MapView } from './MapView';
import { drawPin } from './markers';
import { useMapCamera } from './useMapCamera';
import { useSiteBounds } from './useSiteBounds';
import { useSiteMarkers } from './useSiteMarkers';

type PositionFailure = 'denied' | 'disabled' | 'unavailable';

async function findPosition({
  geolocation,
  locationPermissions,
}: LocationAdapters): Promise<LocationFix | PositionFailure> {
  if (!(await geolocation.isEnabled())) {
    return 'disabled';
  }
  if ((await locationPermissions.requestPermission('whenInUse')) === 'denied') {
    return 'denied';
  }
  return geolocation.getCurrentFix().catch(() => 'unavailable' as const);
}

function PositionNotice({ result }: { result?: LocationFix | PositionFailure }): ReactNode {
  const { t } = useTranslation();
  const { locationPermissions } = useServices().adapters;
  if (typeof result === 'string') {
    const action = { actionLabel: t('common.openSettings'), onPress: locationPermissions.openSettings };
    return (
      <Notice
        tone="warning"
        message={t(`map.picker.failures.${result}`)}
        {...(result === 'denied' && action)}
      />
    );
  }
  if (result && result.accuracyM > MAX_ACCURACY_M) {
    return (
      <Notice
        tone="warning"
        message={t('map.picker.inaccurate', { accuracyM: Math.round(result.accuracyM) })}
      />
    );
  }
  return (
    <Text size="small" color="text3">
      {t('map.picker.hint')}
    </Text>
  );
}

interface LocationPickerProps {
  value: Coordinate | null;
  onChange: (value: Coordinate) => void;
}

/** A form block that sets a location by a tap on the map or from the phone's position. */
export function LocationPicker({ value, onChange }: LocationPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { adapters } = useServices();
  const { lat, lng } = value ?? {};
  const valueBounds = useMemo(
    () => (lat === undefined || lng === undefined ? null : extendBounds(null, { lat, lng })),
    [lat, lng],
  );
  const siteBounds = useSiteBounds();
  const camera = useMapCamera(valueBounds ?? siteBounds);
  const { fitContent } = camera;

  // A typed or located value recenters the map. A tapped value leaves it where it is.
  const tappedCoordinate = useRef<Coordinate>(null);
  useEffect(() => {
    if (lat !== tappedCoordinate.current?.lat || lng !== tappedCoordinate.current?.lng) {
      fitContent();
    }
  }, [lat, lng, fitContent]);

  const position = useMutation({
    mutationFn: () => findPosition(adapters),
    onSuccess: result => typeof result !== 'string' && onChange(roundCoordinate(result)),
  });

  function pickCoordinate(coordinate: Coordinate): void {
    tappedCoordinate.current = roundCoordinate(coordinate);
    camera.moveCamera(viewport => viewport);
    position.reset();
    onChange(tappedCoordinate.current);
  }

  // Existing sites are the only landmarks that the fallback map has.
  const sites = useSites().data;
  const otherSites = useMemo(
    () => sites?.filter(site => site.lat !== lat || site.lng !== lng) ?? [],
    [sites, lat, lng],
  );
  const markers = useSiteMarkers(otherSites, camera);
  if (value) {
    markers.push({
      ...drawPin({ tone: 'primary' }),
      key: ['value', isDark].join(),
      coordinate: value,
      accessibilityLabel: t('map.picker.pin'),
    });
  }

  return (
    <Column gap={spacing.sm}>
      <View style={styles.frame}>
        <MapView label={t('map.picker.label')} camera={camera} markers={markers} onPress={pickCoordinate} />
      </View>
      <PositionNotice result={position.isError ? 'unavailable' : position.data} />
      <Button
        label={t('map.picker.useCurrentPosition')}
        icon="near-me"
        variant="outline"
        isLoading={position.isPending}
        onPress={() => position.mutate()}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(theme => ({
  frame: {
    borderColor: theme.fieldBorder,
    borderRadius: radius.field,
    borderWidth: 1,
    height: 260,
    overflow: 'hidden',
  },
}));
