import type { TFunction } from 'i18next';

import type { Device, Site, User } from '../../../../data/api/types';
import type { AuditChange, AuditEntry } from '../../../../data/queries/auditEntries';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/tokens';

export const SUBJECT_ICONS: Record<AuditEntry['subjectType'], IconName> = {
  site: 'water-drop',
  device: 'cyclone',
  point: 'sensors',
  user: 'person',
  assignment: 'assignment-ind',
  gateway_key: 'vpn-key',
  hj212_binding: 'router',
  lockout: 'lock',
  settings: 'tune',
};

export const SUBJECT_TYPES = Object.keys(SUBJECT_ICONS) as AuditEntry['subjectType'][];

export const ACTION_TONES: Record<AuditEntry['action'], Tone> = {
  created: 'success',
  updated: 'primary',
  deleted: 'danger',
};

export function formatAuditValue(
  t: TFunction,
  field: AuditChange['field'],
  value: AuditChange['newValue'],
): string {
  if (value === null) {
    return t('audit.notSet');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'audit.yes' : 'audit.no');
  }
  switch (field) {
    case 'type':
      return t(`sites.types.${value as Site['type']}`);
    case 'kind':
      return t(`sites.deviceKinds.${value as Device['kind']}`);
    case 'role':
      return t(`common.roles.${value as User['role']}`);
    case 'inspection_interval_days':
      return `${value} ${t('admin.units.days')}`;
    case 'escalate_after_min':
    case 'offline_after_min':
    case 'stale_after_min':
      return `${value} ${t('admin.units.minutes')}`;
    case 'command_timeout_s':
      return `${value} ${t('admin.units.seconds')}`;
    default:
      return String(value);
  }
}
