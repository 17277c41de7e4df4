import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import type { LocationFix, ServiceNotification } from '../../domain/adapters/location';
import { clamp } from '../../domain/clamp';
import type { Unsubscribe } from '../../domain/platform';
import {
  appendPoint,
  EMPTY_PATH,
  isSampleDue,
  MAX_TRACK_DURATION_MS,
  slicePoints,
} from '../../domain/trackPath';
import type { CoreServices } from '../services';
import { selectIsOnline } from '../stores/connectionStore';
import { getSessionOwner, isSameOwner } from '../uploads/uploadItems';
import type { UploadQueue } from '../uploads/uploadQueue';
import { createLocationFeed, type LocationStatus } from './locationFeed';
import { createRecordingStorage, getRecordingTime, type Recording } from './recordingStorage';
import {
  buildNextUpload,
  convertToTrack,
  convertToTrackPoint,
  createTrackUploadHandler,
  MAX_BATCH_SIZE,
  POINT_QUERY_DEFAULTS,
  TRACK_UPLOAD_KIND,
  trackKeys,
} from './trackUploads';

export interface RecorderState {
  recording: Recording | null;
  locationStatus: LocationStatus;
  /** True while the latest points exist only in memory, as on a full disk. */
  hasStorageError: boolean;
  /** What the recorder did by itself since the user last acted. */
  notice: 'resumed' | 'autoStopped' | null;
}

export interface TrackRecorder {
  store: StoreApi<RecorderState>;
  /** Requires the "always" permission. Rejects, with nothing started, if the track cannot be stored. */
  startRecording(notification: ServiceNotification): Promise<void>;
  /** Rejects, and keeps recording, if the end cannot be stored. */
  stopRecording(): Promise<void>;
  /** For sign-out: stops, and waits up to `timeoutMs` for the server to have the track. Never rejects. */
  stopAndUpload(timeoutMs: number): Promise<void>;
  dismissNotice(): void;
  /** Resumes a recording that the app's termination interrupted. */
  start(): Promise<Unsubscribe>;
}

const CHECK_INTERVAL_MS = 5_000;
const UPLOAD_INTERVAL_MS = 30_000;

export function createTrackRecorder(services: CoreServices, uploadQueue: UploadQueue): TrackRecorder {
  const { adapters, connectionStore, queryClient, serverClock, sessionStore } = services;
  const storage = createRecordingStorage(adapters.keyValueStorage);
  const feed = createLocationFeed(adapters, recordFix);
  const store = createStore<RecorderState>(() => ({
    recording: null,
    locationStatus: 'searching',
    hasStorageError: false,
    notice: null,
  }));
  let lastTask: Promise<unknown> = Promise.resolve();
  let lastEnqueueTime = 0;

  uploadQueue.registerHandler(TRACK_UPLOAD_KIND, createTrackUploadHandler(services));
  queryClient.setQueryDefaults(trackKeys.allPoints, POINT_QUERY_DEFAULTS);

  const hasQueuedItems = (trackId: string): boolean =>
    uploadQueue.store.getState().items.some(item => item.groupId === trackId);
  const isOwnerSignedIn = ({ owner }: Recording): boolean =>
    isSameOwner(owner, getSessionOwner(sessionStore.getState()));

  /** Every change runs through here, one at a time, so that none works on a stale recording. */
  function runExclusively(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function updateRecording(task: (recording: Recording) => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      const { recording } = store.getState();
      if (recording) {
        await task(recording);
      }
    });
  }

  /** Keeps `recording` in memory even if it cannot be stored. */
  async function saveRecording(recording: Recording): Promise<void> {
    store.setState({ recording });
    const hasStorageError = await storage.saveRecording(recording).then(
      () => false,
      () => true,
    );
    store.setState({ hasStorageError });
  }

  /** Hands all remaining points to the queue. A crash in between only repeats an idempotent upload. */
  async function enqueuePoints(initialRecording: Recording, endTime: number | null): Promise<void> {
    let recording = initialRecording;
    do {
      const item = buildNextUpload(recording, endTime);
      await uploadQueue.enqueue(item, recording.owner);
      recording = {
        ...recording,
        enqueuedPointCount: recording.enqueuedPointCount + item.payload.points.length,
      };
      await saveRecording(recording);
    } while (recording.enqueuedPointCount < recording.path.pointCount);
    lastEnqueueTime = Date.now();
  }

  async function finishRecording(recording: Recording, time = getRecordingTime(recording)): Promise<void> {
    const { id, path, startTime } = recording;
    const endTime = clamp(time, path.lastPoint?.time ?? startTime, startTime + MAX_TRACK_DURATION_MS);
    await feed.stop();
    await enqueuePoints(recording, endTime);
    if (isOwnerSignedIn(recording)) {
      // The replay then works at once, also offline.
      queryClient.setQueryData(trackKeys.detail(id), convertToTrack(recording, endTime));
      queryClient.setQueryData(trackKeys.points(id), slicePoints(path, 0).map(convertToTrackPoint));
    }
    await storage.removeRecording().catch(console.error);
    store.setState({ recording: null, hasStorageError: false, notice: null });
  }

  function recordFix(fix: LocationFix): void {
    const phoneTime = Date.now();
    updateRecording(async recording => {
      const { path, startTime } = recording;
      // The time is a point's identity, so it increases even if the phone's clock is set back.
      const time = Math.max(phoneTime + recording.clockOffsetMs, (path.lastPoint?.time ?? startTime) + 1);
      const point = { ...fix, time };
      if (time <= startTime + MAX_TRACK_DURATION_MS && isSampleDue(path.lastPoint, point)) {
        await saveRecording({ ...recording, path: appendPoint(path, point) });
      }
    });
    if (['searching', 'weak'].includes(store.getState().locationStatus)) {
      store.setState({ locationStatus: 'good' });
    }
  }

  /** Offline, points gather in the recording, which keeps the queue short. */
  function isUploadDue({ id, path, enqueuedPointCount }: Recording): boolean {
    const waitingCount = path.pointCount - enqueuedPointCount;
    const canUploadNow = selectIsOnline(connectionStore.getState()) && sessionStore.getState().user !== null;
    const isIntervalOver = Math.abs(Date.now() - lastEnqueueTime) >= UPLOAD_INTERVAL_MS;
    return (
      waitingCount >= MAX_BATCH_SIZE ||
      (waitingCount > 0 && canUploadNow && isIntervalOver && !hasQueuedItems(id))
    );
  }

  /** An expired session does not end the recording, because its owner may not have noticed. */
  function hasOwnerLeft(recording: Recording): boolean {
    return !isOwnerSignedIn(recording) && sessionStore.getState().endReason !== 'expired';
  }

  function superviseRecording(): Promise<void> {
    return updateRecording(async recording => {
      if (getRecordingTime(recording) >= recording.startTime + MAX_TRACK_DURATION_MS) {
        await finishRecording(recording);
        store.setState({ notice: isOwnerSignedIn(recording) ? 'autoStopped' : null });
      } else if (hasOwnerLeft(recording)) {
        await finishRecording(recording, recording.path.lastPoint?.time);
      } else {
        store.setState({ locationStatus: await feed.refresh(recording.notification) });
        if (isUploadDue(recording)) {
          await enqueuePoints(recording, null).catch(() => store.setState({ hasStorageError: true }));
        }
      }
    }).catch(console.error);
  }

  async function startRecording(notification: ServiceNotification): Promise<void> {
    await runExclusively(async () => {
      const owner = getSessionOwner(sessionStore.getState());
      if (!owner || store.getState().recording) {
        return;
      }
      const startTime = serverClock.getTime();
      const recording: Recording = {
        id: createUuid(),
        owner,
        startTime,
        clockOffsetMs: startTime - Date.now(),
        notification,
        enqueuedPointCount: 0,
        path: EMPTY_PATH,
      };
      await enqueuePoints(recording, null);
      store.setState({ locationStatus: 'searching', notice: null });
    });
    await superviseRecording();
  }

  async function stopRecording(): Promise<void> {
    try {
      await updateRecording(finishRecording);
    } finally {
      // Restarts the GPS if the stop failed.
      await superviseRecording();
    }
  }

  function waitForUpload(trackId: string, timeoutMs: number): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(finishWaiting, timeoutMs);
      const unsubscribe = uploadQueue.store.subscribe(() => !hasQueuedItems(trackId) && finishWaiting());
      function finishWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async function stopAndUpload(timeoutMs: number): Promise<void> {
    const trackId = store.getState().recording?.id;
    await stopRecording().catch(console.error);
    if (trackId && hasQueuedItems(trackId) && selectIsOnline(connectionStore.getState())) {
      await waitForUpload(trackId, timeoutMs);
    }
  }

  async function start(): Promise<Unsubscribe> {
    // An unreadable recording must not block start-up.
    const recording = await storage.loadRecording().catch(console.error);
    store.setState({ recording: recording ?? null, notice: recording ? 'resumed' : null });
    await superviseRecording();
    const timer = setInterval(superviseRecording, CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', superviseRecording);
    const unsubscribeConnection = connectionStore.subscribe((state, previousState) => {
      if (selectIsOnline(state) && !selectIsOnline(previousState)) {
        lastEnqueueTime = 0;
        superviseRecording();
      }
    });
    const unsubscribeSession = sessionStore.subscribe((state, previousState) => {
      if (state.token !== previousState.token) {
        store.setState({ notice: null });
        superviseRecording();
      }
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeConnection();
      unsubscribeSession();
      feed.stop();
    };
  }

  return {
    store,
    startRecording,
    stopRecording,
    stopAndUpload,
    dismissNotice: () => store.setState({ notice: null }),
    start,
  };
}
