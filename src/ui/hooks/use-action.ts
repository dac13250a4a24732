import { useRef, useState } from 'react';
import { useFeedback } from '../feedback/feedback-provider';

export interface Action {
  isRunning: boolean;
  /** Ignores the call while an earlier `task` is running. A rejection is shown in the snackbar. */
  run(task: () => Promise<unknown>): void;
}

export function useAction(): Action {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State alone is too late for a second tap that arrives before the next render.
  const isLocked = useRef(false);

  return {
    isRunning,
    run(task) {
      if (isLocked.current) return;
      isLocked.current = true;
      setIsRunning(true);
      task()
        .catch(showError)
        .finally(() => {
          isLocked.current = false;
          setIsRunning(false);
        });
    },
  };
}
