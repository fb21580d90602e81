import type { Unsubscribe } from '@/platform/subscription';

import type { TaskRunner } from './TaskRunner';

export type Listener<Value> = (value: Value) => void | Promise<void>;

/** A set of listeners. One that throws or rejects is reported and does not affect the others. */
export class Listeners<Value = void> {
  private readonly listeners = new Set<Listener<Value>>();

  constructor(
    private readonly tasks: TaskRunner,
    private readonly operation: string,
  ) {}

  add(listener: Listener<Value>): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) {
      void this.tasks.run(this.operation, () => listener(value));
    }
  }
}
