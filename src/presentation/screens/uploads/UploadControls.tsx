import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PHOTO_MISSING_CODE } from '../../../data/events/eventUpload';
import { useIsOnline, useServices } from '../../../data/ServicesContext';
import type { UploadGroup } from '../../../data/uploads/useUploadGroups';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { TransferProgress } from '../../components/TransferProgress';
import { getErrorMessage } from '../../i18n/errorMessage';
import { spacing } from '../../theme/tokens';

function DiscardSheet({ group, onClose }: { group: UploadGroup; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const discardGroup = useMutation({ mutationFn: useServices().uploadQueue.discardGroup });
  return (
    <ConfirmSheet
      icon="delete-outline"
      tone="danger"
      title={t(`uploads.discardTitles.${group.type}`)}
      description={t('uploads.discardDescription')}
      confirmLabel={t('uploads.confirmDiscard')}
      isLoading={discardGroup.isPending}
      error={discardGroup.error}
      onConfirm={() => discardGroup.mutate(group.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** A group's progress or failure, and its actions. */
export function UploadControls({ group, onEdit }: { group: UploadGroup; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  const isOnline = useIsOnline();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { refusal } = group.items[0];
  const isDelayed = isOnline && group.status === 'waiting' && Boolean(group.transientError);
  // The rest of a waiting track would be refused without its discarded start.
  const isDiscardable = group.type === 'event' || refusal !== null;
  const isRetryable = refusal !== null || isDelayed;
  return (
    <>
      {group.progress !== null && (
        <TransferProgress label={t('uploads.statuses.uploading')} fraction={group.progress} />
      )}
      {refusal && (
        <Notice
          tone="danger"
          message={refusal.code === PHOTO_MISSING_CODE ? t('events.photos.missing') : refusal.message}
        />
      )}
      {isDelayed && (
        <Notice
          tone="warning"
          message={t('uploads.delayed', { reason: getErrorMessage(t, group.transientError) })}
        />
      )}
      {(isDiscardable || isRetryable) && (
        <Row wrap justify="flex-end" style={!isRetryable && styles.textActions}>
          {isDiscardable && (
            <Button variant="text" label={t('uploads.discard')} onPress={() => setIsDiscarding(true)} />
          )}
          {onEdit && <Button variant="text" label={t('common.edit')} onPress={onEdit} />}
          {isRetryable && (
            <Button
              variant="tinted"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => uploadQueue.retryGroup(group.id)}
            />
          )}
        </Row>
      )}
      {isDiscarding && <DiscardSheet group={group} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  textActions: { margin: -spacing.sm },
});
