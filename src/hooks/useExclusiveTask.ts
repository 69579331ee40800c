import { useRef, useState } from 'react';

/** Returns a function that starts `task` unless it is still running, and whether it is running. */
export function useExclusiveTask(task: () => Promise<void>): [() => void, boolean] {
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function startTask(): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [startTask, isRunning];
}
