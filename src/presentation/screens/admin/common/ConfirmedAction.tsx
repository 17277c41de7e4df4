import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../../data/ServicesContext';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListRow, RowGroup } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { spacing, type Tone } from '../../../theme/tokens';

interface ConfirmedActionProps {
  icon?: IconName;
  tone?: Tone;
  label: string;
  question: string;
  /** What will happen, one sentence each. */
  consequences: readonly string[];
  confirmLabel: string;
  runAction: () => Promise<unknown>;
  onDone?: () => void;
}

/** A row in its own card whose action runs after a sheet has stated its consequences. */
export function ConfirmedAction({
  icon = 'delete-outline',
  tone = 'danger',
  label,
  question,
  consequences,
  confirmLabel,
  runAction,
  onDone,
}: ConfirmedActionProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = useMutation({
    mutationFn: runAction,
    onSuccess() {
      setIsSheetOpen(false);
      onDone?.();
    },
  });
  const openSheet = (): void => {
    action.reset();
    setIsSheetOpen(true);
  };
  return (
    <Column style={styles.container}>
      <RowGroup>
        <ListRow
          icon={icon}
          tone={isOnline ? tone : 'neutral'}
          title={label}
          subtitle={isOnline ? null : t('common.needsConnection')}
          hasChevron={false}
          onPress={isOnline ? openSheet : undefined}
        />
      </RowGroup>
      {isSheetOpen && (
        <ConfirmSheet
          icon={icon}
          tone={tone}
          title={question}
          confirmLabel={confirmLabel}
          needsConnection
          isLoading={action.isPending}
          error={action.error}
          onConfirm={() => action.mutate()}
          onClose={() => setIsSheetOpen(false)}
        >
          <Column gap={spacing.sm}>
            {consequences.map(consequence => (
              <Row key={consequence} align="flex-start" gap={spacing.xs}>
                <Icon name="arrow-right" size={22} color="text3" />
                <Text color="text2" style={styles.consequence}>
                  {consequence}
                </Text>
              </Row>
            ))}
          </Column>
        </ConfirmSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  consequence: { flex: 1 },
});
