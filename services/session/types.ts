import type { Agency, License, User } from '../api/schema';
import type { UnsentCounts } from '../queue/types';

/** The owner of the database. */
export interface Account {
  user: User;
  agency: Agency;
  email: string;
  /** The last known license; null when the agency has none. */
  license: License | null;
  /** True from a `license_inactive` refusal until the server next returns the license. */
  isLicenseRefused: boolean;
}

/** The account whose data stays on the phone after a 401. */
export interface PreviousAccount {
  displayName: string;
  agencyCode: string;
  email: string;
  unsentCounts: UnsentCounts;
}

export interface SignedInState extends Omit<Account, 'isLicenseRefused'> {
  status: 'active' | 'licenseBlocked';
}

export interface SignedOutState {
  status: 'signedOut';
  /** `expired`: a 401, with the data kept. `revoked`: an administrator had the data erased. */
  reason: 'none' | 'expired' | 'revoked';
  previousAccount: PreviousAccount | null;
}

export type SessionState =
  { status: 'starting' } | { status: 'storageError' } | SignedOutState | SignedInState;

export type PauseReason = 'unauthorized' | 'license' | 'signOut';

/**
 * A feature's reactions to the session. Hooks run one at a time, so none may wait for the network
 * or for `whenReady`. A launch calls the hooks for the state that it finds, because location
 * updates and notifications outlive the process: `pause` and `erase` must be idempotent.
 */
export interface SessionLifecycle {
  /** The user is signed in and the license is valid. The database is open. */
  activate?(): void | Promise<void>;
  /** Stop all activity and delete nothing. For `signOut` the database is already closed. */
  pause?(reason: PauseReason): void | Promise<void>;
  /** Follows `pause('signOut')`. Clear the user's data from memory, files and the watch. */
  erase?(): void | Promise<void>;
  /** The services are stopping. Cancel timers and subscriptions, and leave the device as it is. */
  dispose?(): void | Promise<void>;
}
