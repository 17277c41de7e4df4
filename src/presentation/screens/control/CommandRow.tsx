import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Command } from '../../../data/queries/commands';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { ACTION_ICONS, COMMAND_STATUS_TONES, describeFailure, getCommandTitle } from './appearance';

export function CommandRow({ command }: { command: Command }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const sender = `${command.userName} · ${formatTime(t, command.createdAt, now)}`;
  return (
    <RowGroup>
      <ListRow
        icon={ACTION_ICONS[command.action]}
        title={getCommandTitle(t, command)}
        subtitle={[sender, ...describeFailure(t, command, now)].join('\n')}
        trailing={
          <Pill tone={COMMAND_STATUS_TONES[command.status]} label={t(`control.statuses.${command.status}`)} />
        }
      />
    </RowGroup>
  );
}
