import { createListeners } from '@/platform/listeners';
import type { PushEvent, PushGateway } from '@/services/alerts/pushGateway';

export interface FakePushGateway extends PushGateway {
  readonly registeredTokens: string[];
  /** Emits the next event of the script. */
  emitNextEvent(): void;
}

export function createFakePushGateway(script: readonly PushEvent[]): FakePushGateway {
  const handlers = createListeners<PushEvent>();
  const remainingEvents = [...script];
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    register: (token) => void registeredTokens.push(token),
    onMessage: handlers.add,
    emitNextEvent() {
      const event = remainingEvents.shift();
      if (!event) throw new Error(`script has only ${script.length} events`);
      handlers.emit(event);
    },
  };
}
