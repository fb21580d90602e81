import type { Unsubscribe } from '@/platform/subscription';

import type { Message } from '../api/schema';

export interface PushEvent {
  messages: Message[];
  isCatchUp: boolean;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(handler: (event: PushEvent) => void): Unsubscribe;
}
