import { useEffect, useState } from 'react';

interface ExitAfterSave {
  isSaved: boolean;
  scheduleExit: (exit: () => void) => void;
}

/** Runs `exit` after the render in which `isSaved` turns true, when a DiscardGuard no longer blocks it. */
export function useExitAfterSave(): ExitAfterSave {
  const [scheduled, setScheduled] = useState<{ exit: () => void } | null>(null);
  useEffect(() => {
    scheduled?.exit();
  }, [scheduled]);
  return { isSaved: scheduled !== null, scheduleExit: exit => setScheduled({ exit }) };
}
