import type { FastifyBaseLogger } from 'fastify';

import type { Context } from '../core/context';
import { RowError } from './failedRows';

/** More failures than this in one run mean an outage rather than bad rows, so the run ends. */
const MAX_FAILED_ROW_COUNT = 100;
/** Tasks that polled at the same moment would take most of the database pool from requests. */
const STAGGER_MS = 125;

export interface Task {
  name: string;
  intervalMs: number;
  /** Handles one batch of due work outside `failedRowIds`. Resolves to true when more may remain. */
  runBatch(context: Context, failedRowIds: string[]): Promise<boolean>;
}

export interface Scheduler {
  wakeTask(name: string): void;
  /** Runs each task in turn until it has no due work. */
  runDueTasks(): Promise<void>;
  stop(): Promise<void>;
}

/** Each task has its own loop, so a slow gateway delays no deadline. */
export function startScheduler(
  tasks: Task[],
  createContext: () => Context,
  log: FastifyBaseLogger,
): Scheduler {
  const activeRuns = new Map<Task, Promise<void>>();
  const requestedTasks = new Set<Task>();
  const timers: NodeJS.Timeout[] = [];
  let isStopped = false;

  async function drainTask(task: Task): Promise<void> {
    const failedRowIds: string[] = [];
    do {
      requestedTasks.delete(task);
      try {
        if (await task.runBatch(createContext(), failedRowIds)) requestedTasks.add(task);
      } catch (error) {
        log.error({ err: error, task: task.name }, 'Scheduled task failed');
        if (error instanceof RowError && failedRowIds.length < MAX_FAILED_ROW_COUNT) {
          failedRowIds.push(error.rowId);
          requestedTasks.add(task);
        }
      }
    } while (requestedTasks.has(task) && !isStopped);
    activeRuns.delete(task);
  }

  /** A request that arrives during a run makes that run take one more batch. */
  async function runTask(task: Task): Promise<void> {
    if (isStopped) return;
    requestedTasks.add(task);
    if (!activeRuns.has(task)) activeRuns.set(task, drainTask(task));
    await activeRuns.get(task);
  }

  function startInterval(task: Task): void {
    timers.push(setInterval(runTask, task.intervalMs, task));
  }

  tasks.forEach((task, index) => timers.push(setTimeout(startInterval, index * STAGGER_MS, task)));

  return {
    wakeTask: (name) => tasks.filter((task) => task.name === name).forEach(runTask),
    runDueTasks: async () => {
      for (const task of tasks) await runTask(task);
    },
    stop: async () => {
      isStopped = true;
      timers.forEach(clearInterval);
      await Promise.all(activeRuns.values());
    },
  };
}
