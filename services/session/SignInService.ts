import type { Session } from '../api/schema';
import type { ServiceContext } from '../context';
import type { UnsentCounts } from '../queue/types';

export interface SignInAddress {
  agencyCode: string;
  email: string;
}

export type SignInResult =
  | { status: 'signedIn' }
  /** Another user's unsent items would be erased. Confirm or cancel the account switch. */
  | { status: 'confirmationRequired'; previousUserName: string; unsentCounts: UnsentCounts };

/** Sign-in by e-mailed code. Its requests reject with `ApiError`. */
export class SignInService {
  private unconfirmedSignIn: { session: Session; email: string } | null = null;

  constructor(private readonly context: ServiceContext) {}

  async requestCode(address: SignInAddress): Promise<void> {
    await this.context.api.post('/auth/code', { body: normalizeAddress(address), token: null });
  }

  async verifyCode(address: SignInAddress, code: string): Promise<SignInResult> {
    const { api, queues, session } = this.context;
    await this.cancelAccountSwitch();
    const body = { ...normalizeAddress(address), code: code.replace(/\s/g, '') };
    const newSession = await api.post('/auth/verify', { body, token: null });

    const previousUser = session.getAccount()?.user;
    if (previousUser && previousUser.id !== newSession.user.id) {
      const unsentCounts = await queues.getUnsentCounts();
      if (unsentCounts.total > 0) {
        this.unconfirmedSignIn = { session: newSession, email: body.email };
        return {
          status: 'confirmationRequired',
          previousUserName: previousUser.displayName,
          unsentCounts,
        };
      }
    }
    await session.beginSession(newSession, body.email);
    return { status: 'signedIn' };
  }

  /** Erases the previous user's data and signs the new user in. */
  async confirmAccountSwitch(): Promise<void> {
    const signIn = this.unconfirmedSignIn;
    this.unconfirmedSignIn = null;
    if (signIn) {
      await this.context.session.beginSession(signIn.session, signIn.email);
    }
  }

  /** Keeps the previous user's data, and revokes the new user's token. */
  async cancelAccountSwitch(): Promise<void> {
    const signIn = this.unconfirmedSignIn;
    this.unconfirmedSignIn = null;
    if (signIn) {
      await this.context.session.revocations.addToken(signIn.session.token);
    }
  }
}

function normalizeAddress({ agencyCode, email }: SignInAddress): SignInAddress {
  return { agencyCode: agencyCode.trim().toUpperCase(), email: email.trim().toLowerCase() };
}
