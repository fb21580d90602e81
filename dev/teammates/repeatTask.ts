import { setTimeout } from 'node:timers/promises';

/** Runs `task` now and after every `intervalMs`, until the process ends. A failure is printed once. */
export function repeatTask(name: string, intervalMs: number, task: () => Promise<void>): void {
  async function runLoop(): Promise<never> {
    let isFailing = false;
    for (;;) {
      try {
        await task();
        isFailing = false;
      } catch (error) {
        if (!isFailing) console.warn(`teammates: ${name} failed: ${String(error)}`);
        isFailing = true;
      }
      await setTimeout(intervalMs, undefined, { ref: false });
    }
  }
  void runLoop();
}
