import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../appState';

import { createUnsubscribe } from './subscriptions';

/** iOS reports `inactive` during a system dialog, and at a launch into the background. */
export function createAppState(): AppState {
  return {
    isForeground: () => NativeAppState.currentState === 'active',
    onForegroundChange(listener) {
      let wasForeground = NativeAppState.currentState === 'active';
      return createUnsubscribe(
        NativeAppState.addEventListener('change', (state) => {
          const isForeground = state === 'active';
          if (isForeground === wasForeground) return;
          wasForeground = isForeground;
          listener(isForeground);
        }),
      );
    },
  };
}
