import type { User } from '../../../../data/api/types';
import type { IconName } from '../../../components/Icon';

export const ROLES: readonly User['role'][] = ['operator', 'admin'];

export const ROLE_ICONS: Record<User['role'], IconName> = {
  operator: 'engineering',
  admin: 'admin-panel-settings',
};

export function describeContacts({ email, phone }: User): string {
  return [email, phone].filter(Boolean).join(' · ');
}
