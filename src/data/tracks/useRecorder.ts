import { useStore } from 'zustand';

import { useCurrentUser, useServices } from '../ServicesContext';
import type { Recording } from './recordingStorage';
import type { RecorderState } from './trackRecorder';

export function useRecorder<Value>(selector: (state: RecorderState) => Value): Value {
  return useStore(useServices().trackRecorder.store, selector);
}

/** The signed-in user's recording. A previous user's, which is about to be finished, stays hidden. */
export function useRecording(): Recording | null {
  const user = useCurrentUser();
  return useRecorder(({ recording }) => (recording?.owner.userId === user.id ? recording : null));
}

export function useIsRecording(): boolean {
  return useRecorder(state => state.recording !== null);
}
