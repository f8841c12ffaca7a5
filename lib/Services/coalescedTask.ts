import {createTaskQueue} from './taskQueue';

export interface CoalescedTask {
  schedule(): void;
  /** Resolves when a run in progress has finished; no run starts afterwards. */
  stop(): Promise<void>;
}

/** Runs `task` after the current render. Requests made before a run starts share it. */
export function createCoalescedTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): CoalescedTask {
  const enqueue = createTaskQueue();
  let isScheduled = false;
  let isStopped = false;

  async function runTask(): Promise<void> {
    isScheduled = false;
    if (!isStopped) {
      await task();
    }
  }

  return {
    schedule() {
      if (!isScheduled) {
        isScheduled = true;
        setTimeout(() => enqueue(runTask).catch(onError), 0);
      }
    },
    stop() {
      isStopped = true;
      return enqueue(async () => {});
    },
  };
}
