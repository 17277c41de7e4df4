import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Camera, computeScaleBar, MAX_ZOOM, MIN_ZOOM } from '../../../domain/viewport';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/ThemeContext';
import { CARD_SHADOW, radius, spacing } from '../../theme/tokens';
import { formatDistance } from './distanceFormat';

const MAX_SCALE_BAR_WIDTH = 100;

interface MapControlsProps {
  camera: Camera;
  onScale: (factor: number) => void;
  onFit: () => void;
}

export function MapControls({ camera, onScale, onFit }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scaleBar = computeScaleBar(camera, MAX_SCALE_BAR_WIDTH);
  const { value, unit } = formatDistance(scaleBar.distanceM);
  return (
    <Row align="flex-end" justify="space-between" style={styles.container}>
      <View style={styles.scale}>
        <Text size="caption" color="text2">{`${value} ${unit}`}</Text>
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
      </View>
      <Column gap={spacing.sm}>
        <View style={styles.buttonGroup}>
          <IconButton
            icon="add"
            label={t('map.zoomIn')}
            color="text2"
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => onScale(2)}
          />
          <View style={styles.divider} />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            color="text2"
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => onScale(0.5)}
          />
        </View>
        <View style={styles.buttonGroup}>
          <IconButton icon="center-focus-strong" label={t('map.fit')} color="primary" onPress={onFit} />
        </View>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: { pointerEvents: 'box-none' },
  // The margin clears a native map's attribution.
  scale: { marginBottom: spacing.md, pointerEvents: 'none' },
  scaleBar: { borderColor: theme.text3, borderTopWidth: 0, borderWidth: 1.5, height: 6, marginTop: -2 },
  buttonGroup: { backgroundColor: theme.card, borderRadius: radius.md, boxShadow: CARD_SHADOW },
  divider: { backgroundColor: theme.border, height: 1, marginHorizontal: spacing.sm },
}));
