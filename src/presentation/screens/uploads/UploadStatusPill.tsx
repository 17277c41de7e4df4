import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadGroup } from '../../../data/uploads/useUploadGroups';
import { Pill } from '../../components/Pill';

const APPEARANCE_BY_STATUS = {
  waiting: { tone: 'warning', icon: 'schedule' },
  uploading: { tone: 'primary', icon: 'cloud-upload' },
  refused: { tone: 'danger', icon: 'error' },
} as const;

export function UploadStatusPill({ group }: { group: UploadGroup }): ReactNode {
  const { t } = useTranslation();
  return <Pill {...APPEARANCE_BY_STATUS[group.status]} label={t(`uploads.statuses.${group.status}`)} />;
}
