import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Point } from '../../../data/api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Select } from '../../components/Select';
import { Text } from '../../components/Text';
import { COMPACT_SPACING } from '../../theme/tokens';

interface PointPickerProps {
  points: readonly Point[];
  point: Point;
  onChange: (pointId: string) => void;
}

export function getPointLabel({ name, unit }: Pick<Point, 'name' | 'unit'>): string {
  return unit ? `${name} (${unit})` : name;
}

export function PointPicker({ points, point, onChange }: PointPickerProps): ReactNode {
  const { t } = useTranslation();
  const options = points.map(option => ({ value: option.id, label: getPointLabel(option) }));
  return (
    <Select label={t('trend.point')} options={options} value={point.id} onChange={onChange}>
      <Card style={styles.card}>
        <Row gap={COMPACT_SPACING}>
          <IconTile icon="sensors" />
          <Column fill>
            <Text size="caption" color="text3">
              {t('trend.point')}
            </Text>
            <Text weight="500">{getPointLabel(point)}</Text>
          </Column>
          <Icon name="expand-more" />
        </Row>
      </Card>
    </Select>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: COMPACT_SPACING },
});
