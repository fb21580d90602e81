import { createListeners } from '@/platform/listeners';
import type { Unsubscribe } from '@/platform/subscription';

import type { TaskRunner } from './TaskRunner';

export type Listener<Value> = (value: Value) => void | Promise<void>;

/** A set of listeners. One that throws or rejects is reported and does not affect the others. */
export class Listeners<Value = void> {
  private readonly listeners = createListeners<Value>();

  constructor(
    private readonly tasks: TaskRunner,
    private readonly operation: string,
  ) {}

  add(listener: Listener<Value>): Unsubscribe {
    return this.listeners.add(
      (value) => void this.tasks.run(this.operation, () => listener(value)),
    );
  }

  emit(value: Value): void {
    this.listeners.emit(value);
  }
}
