import type { AppState } from '@/platform/appState';
import { createListeners } from '@/platform/listeners';

export interface FakeAppState extends AppState {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = createListeners<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: listeners.add,
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      listeners.emit(isForeground);
    },
  };
}
