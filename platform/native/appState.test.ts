import { AppState, type AppStateStatus } from 'react-native';

import { createAppState } from './appState';

function changeState(state: AppStateStatus): void {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

it('counts a launch into the background as background', () => {
  AppState.currentState = 'inactive';

  expect(createAppState().isForeground()).toBe(false);
});

it('reports each change of the foreground state once', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createAppState().onForegroundChange(listener);

  (['inactive', 'background', 'active'] as const).forEach(changeState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
