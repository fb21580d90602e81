import type { Unsubscribe } from '../subscription';

export function createUnsubscribe(...subscriptions: { remove(): void }[]): Unsubscribe {
  // Emptying the list makes a second call do nothing.
  return () => subscriptions.splice(0).forEach((subscription) => subscription.remove());
}
