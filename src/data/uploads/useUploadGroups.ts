import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import type { UploadItem } from './uploadItems';
import type { UploadQueueState } from './uploadQueue';

/** One event or track that has not been uploaded completely. */
export interface UploadGroup {
  id: string;
  type: UploadItem['groupType'];
  items: UploadItem[];
  status: 'waiting' | 'uploading' | 'refused';
  /** From 0 to 1, while an upload that reports its progress runs. */
  progress: number | null;
  /** Why the latest attempt failed, if it will be repeated automatically. */
  transientError: unknown;
}

function buildGroups({ items, activeUpload, errorByGroupId }: UploadQueueState): UploadGroup[] {
  const groups = new Map<string, UploadGroup>();
  for (const item of items) {
    const isActive = activeUpload?.groupId === item.groupId;
    const unrefusedStatus = isActive ? 'uploading' : 'waiting';
    const group = groups.get(item.groupId) ?? {
      id: item.groupId,
      type: item.groupType,
      items: [],
      status: item.refusal ? 'refused' : unrefusedStatus,
      progress: isActive ? activeUpload.progress : null,
      transientError: errorByGroupId[item.groupId],
    };
    group.items.push(item);
    groups.set(group.id, group);
  }
  return [...groups.values()];
}

/** The signed-in user's groups, oldest first. */
export function useUploadGroups(): UploadGroup[] {
  const state = useStore(useServices().uploadQueue.store);
  return useMemo(() => buildGroups(state), [state]);
}
