import type { Unsubscribe } from './subscription';

export interface AppState {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
