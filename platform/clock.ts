import type { Unsubscribe } from './subscription';

export interface DeviceClock {
  /** The phone's wall clock in Unix milliseconds. The user can set it to any value. */
  getTimeMs(): number;
  /** The time since the phone booted, deep sleep included. The user cannot set it. */
  getMonotonicMs(): number;
  /** Can fire late, or never, in the background: compare a stored deadline as well. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}
