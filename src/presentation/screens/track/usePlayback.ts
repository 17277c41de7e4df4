import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

// Any track takes this long at speed 1, whatever its real duration.
const PLAYBACK_DURATION_MS = 40_000;
const FRAME_INTERVAL_MS = 50;
const SPEED_FACTORS = [1, 2, 4];

export interface Playback {
  /** From 0 to 1. It starts at 1, which shows the whole track. */
  progress: number;
  isPlaying: boolean;
  speedFactor: number;
  togglePlaying: () => void;
  seekTo: (progress: number) => void;
  cycleSpeed: () => void;
}

export function usePlayback(): Playback {
  const [progress, setProgress] = useState(1);
  const [isPaused, setIsPaused] = useState(true);
  const [speedIndex, setSpeedIndex] = useState(0);
  const speedFactor = SPEED_FACTORS[speedIndex];
  const isPlaying = useIsFocused() && !isPaused && progress < 1;

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const step = (FRAME_INTERVAL_MS * speedFactor) / PLAYBACK_DURATION_MS;
    const timer = setInterval(() => setProgress(current => Math.min(1, current + step)), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, speedFactor]);

  return {
    progress,
    isPlaying,
    speedFactor,
    togglePlaying() {
      setProgress(progress < 1 ? progress : 0);
      setIsPaused(isPlaying);
    },
    seekTo(newProgress) {
      setProgress(newProgress);
      setIsPaused(true);
    },
    cycleSpeed: () => setSpeedIndex((speedIndex + 1) % SPEED_FACTORS.length),
  };
}
