import { Mutex } from 'async-mutex';

/** Runs a function without overlap. Calls made during a run share one further run. */
export class SerialTask<Result = void> {
  private readonly mutex = new Mutex();
  private nextRun: Promise<Result> | null = null;

  constructor(private readonly task: () => Promise<Result>) {}

  /** Resolves with the result of a run that starts after this call. */
  run(): Promise<Result> {
    this.nextRun ??= this.mutex.runExclusive(() => {
      this.nextRun = null;
      return this.task();
    });
    return this.nextRun;
  }
}
