export type TaskQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time. A rejection reaches only the caller of that task. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
