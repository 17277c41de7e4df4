import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { useCurrentUser } from '../../../data/ServicesContext';
import { formatQuantity } from '../../../domain/numbers';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/ThemeContext';
import { COMPACT_SPACING } from '../../theme/tokens';
import { AlarmLevelPill } from './AlarmLevelPill';
import { describeAcknowledgment, getAlarmTitle } from './appearance';

interface SelectableAlarmRowProps {
  alarm: Alarm;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableAlarmRow({ alarm, isSelected, onToggle }: SelectableAlarmRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const disabled = alarm.status !== 'active' && !isSelected;
  const uncheckedIcon = disabled ? 'done' : 'check-box-outline-blank';
  return (
    <Touchable role="checkbox" aria-checked={isSelected} disabled={disabled} onPress={onToggle}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Icon name={isSelected ? 'check-box' : uncheckedIcon} color={isSelected ? 'primary' : 'text3'} />
        <Column fill>
          <Text weight="500" color={disabled ? 'text3' : 'text1'}>
            {getAlarmTitle(t, alarm)}
          </Text>
          <Text size="small" color="text2">
            {alarm.value === null
              ? alarm.siteName
              : `${alarm.siteName} · ${formatQuantity(alarm.value, alarm.unit)}`}
          </Text>
          {alarm.ackBy && (
            <Text size="caption" color="text3">
              {describeAcknowledgment(t, alarm, user.id)}
            </Text>
          )}
        </Column>
        <AlarmLevelPill level={alarm.level} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: {
    alignItems: 'center',
    borderColor: theme.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: COMPACT_SPACING,
    padding: COMPACT_SPACING,
  },
  selected: { backgroundColor: theme.highlight, borderColor: theme.tones.primary.graphic },
}));
