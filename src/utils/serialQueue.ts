export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once every earlier task has settled. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`.
    tail = result.catch(() => undefined);
    return result;
  };
}
