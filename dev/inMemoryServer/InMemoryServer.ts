import type { DeviceClock } from '@/platform/clock';
import type { Socket, SocketHandlers } from '@/platform/network';
import type { Unsubscribe } from '@/platform/subscription';
import type {
  Agency,
  CodeRequest,
  License,
  Session,
  Snapshot,
  User,
  VerifyRequest,
} from '@/services/api/schema';
import { isLicenseValid } from '@/services/license/licenseRules';
import { DAY_MS } from '@/services/time/durations';
import type { AxiosAdapter } from 'axios';
import { randomInt, randomUUID } from 'node:crypto';

import type { Transport } from '../fakes/network';

import { assertValidRequest, assertValidResponse } from './contract';
import { EventLog } from './EventLog';
import {
  createHttpAdapter,
  createJsonResponse,
  createProblemResponse,
  type ServerRequest,
  type ServerResponse,
} from './http';
import { MessagingState } from './MessagingState';
import { addDefaultRoutes } from './routes';

const SESSION_ENDED_CLOSE_CODE = 4401;
const LICENSE_CLOSE_CODE = 4403;

type RouteHandler<Body> = (request: ServerRequest<Body>, user: User) => ServerResponse;

/** `respond` lets the server process the request. Throwing is a network error for the phone. */
export type Interceptor = (
  request: ServerRequest,
  respond: () => ServerResponse,
) => ServerResponse | Promise<ServerResponse>;

/** Shared by a token and the tokens that refresh it. */
interface StoredSession {
  user: User;
  refusalCode: 'unauthorized' | 'token_revoked' | null;
}

/** One agency's server for the app's tests. It stores what it is told and enforces little. */
export class InMemoryServer implements Transport {
  readonly serverUrl = 'https://readback.invalid';
  readonly httpAdapter: AxiosAdapter;
  readonly agency: Agency = { id: randomUUID(), code: 'HARBOR', name: 'Harbor County Fire' };
  readonly users = new Map<string, User>();
  readonly events: EventLog;
  readonly messaging: MessagingState;
  /** Every request that a phone has made, intercepted ones included. */
  readonly requests: ServerRequest[] = [];
  /** Requests and responses that do not match openapi.yaml, and errors of route handlers. */
  readonly errors: unknown[] = [];
  /** The latest sign-in code, by e-mail address. */
  readonly codes = new Map<string, string>();
  license: License | null = null;
  /** Replace it to add a feature's state to the snapshot. */
  getSnapshotFields: (user: User) => Partial<Snapshot> = () => ({});
  private readonly routes = new Map<string, RouteHandler<never>>();
  private readonly interceptors = new Map<string, Interceptor>();
  private readonly sessions = new Map<string, StoredSession>();

  constructor(private readonly clock: DeviceClock) {
    this.events = new EventLog(clock);
    this.messaging = new MessagingState(clock, this.events);
    this.httpAdapter = createHttpAdapter(clock, async (request) => {
      this.requests.push(request);
      const interceptor = this.interceptors.get(request.route) ?? this.interceptors.get('*');
      return interceptor?.(request, () => this.respond(request)) ?? this.respond(request);
    });
    this.setLicense({});
    addDefaultRoutes(this);
  }

  addUser(displayName: string, fields: Partial<User> = {}): User {
    const user: User = {
      id: randomUUID(),
      agencyId: this.agency.id,
      displayName,
      role: 'responder',
      unit: 'E7',
      teamIds: [],
      isActive: true,
      ...fields,
    };
    this.users.set(user.id, user);
    this.events.appendEvent({ type: 'user.updated', data: user });
    return user;
  }

  getEmail(user: User): string {
    return `${user.id}@harbor.example`;
  }

  /** `fields` change an active annual license that has a year left. Null removes the license. */
  setLicense(fields: Partial<License> | null): void {
    const expiresAt = new Date(this.clock.getTimeMs() + 365 * DAY_MS).toISOString();
    this.license = fields && {
      agencyId: this.agency.id,
      type: 'annual',
      status: 'active',
      expiresAt,
      ...fields,
    };
    if (!this.isLicensed()) this.events.closeSockets(LICENSE_CLOSE_CODE);
    if (this.license) this.events.appendEvent({ type: 'license.updated', data: this.license });
  }

  endSessions(user: User, refusalCode: 'unauthorized' | 'token_revoked'): void {
    for (const session of this.sessions.values()) {
      if (session.user.id === user.id) this.endSession(session, refusalCode);
    }
  }

  hasOpenSession(user: User): boolean {
    return [...this.sessions.values()].some(
      (session) => session.user.id === user.id && !session.refusalCode,
    );
  }

  /** `route` is as in openapi.yaml, such as `PUT /incidents/{id}/unit-status`. */
  setRoute<Body = unknown>(route: string, handler: RouteHandler<Body>): void {
    this.routes.set(route, handler);
  }

  /** Delays, drops or answers the requests to `route`, or to every route with `*`. */
  interceptRequests(route: string, interceptor: Interceptor): Unsubscribe {
    this.interceptors.set(route, interceptor);
    return () => void this.interceptors.delete(route);
  }

  listRequests<Body = unknown>(route: string): ServerRequest<Body>[] {
    return this.requests.filter((request) => request.route === route) as ServerRequest<Body>[];
  }

  openSocket(_url: string, token: string, handlers: SocketHandlers): Socket {
    const session = this.sessions.get(token);
    const isAccepted = session && !session.refusalCode && this.isLicensed();
    return this.events.openSocket(isAccepted ? session.user.id : null, token, handlers);
  }

  private respond(request: ServerRequest): ServerResponse {
    try {
      assertValidRequest(request.route, request.body);
      const { status, body, headers } = this.routeRequest(request);
      assertValidResponse(request.route, status, body);
      return {
        status,
        // Copied, so that a delayed response shows the state at the time of the request.
        body: structuredClone(body),
        headers: { 'x-server-time': String(this.clock.getTimeMs()), ...headers },
      };
    } catch (error) {
      this.errors.push(error);
      return createProblemResponse(500, 'internal');
    }
  }

  private routeRequest(request: ServerRequest): ServerResponse {
    const { route, body, token } = request;
    if (route === 'POST /auth/code') return this.sendCode(body as CodeRequest);
    if (route === 'POST /auth/verify') return this.verifyCode(body as VerifyRequest);

    const session = this.sessions.get(token);
    if (!session || session.refusalCode) {
      return createProblemResponse(401, session?.refusalCode ?? 'unauthorized');
    }
    if (route === 'POST /auth/refresh') return this.issueToken(session);
    if (route === 'POST /auth/sign-out') {
      this.endSession(session, 'unauthorized');
      return { status: 204 };
    }
    if (route !== 'GET /license' && !this.isLicensed()) {
      return createProblemResponse(403, 'license_inactive');
    }
    const handler = this.routes.get(route);
    if (!handler) throw new Error(`Route ${route} has no handler; add one with setRoute`);
    return handler(request as ServerRequest<never>, session.user);
  }

  private sendCode({ email }: CodeRequest): ServerResponse {
    this.codes.set(email, String(randomInt(100_000, 1_000_000)));
    return { status: 202 };
  }

  private verifyCode({ email, code }: VerifyRequest): ServerResponse {
    const user = [...this.users.values()].find((candidate) => this.getEmail(candidate) === email);
    if (!user || this.codes.get(email) !== code) return createProblemResponse(401, 'invalid_code');
    return this.issueToken({ user, refusalCode: null });
  }

  private issueToken(session: StoredSession): ServerResponse {
    const token = randomUUID();
    this.sessions.set(token, session);
    const { agency, license } = this;
    const user = this.users.get(session.user.id) ?? session.user;
    return createJsonResponse({ token, user, agency, license } satisfies Session);
  }

  private endSession(session: StoredSession, refusalCode: StoredSession['refusalCode']): void {
    session.refusalCode = refusalCode;
    this.events.closeSockets(
      SESSION_ENDED_CLOSE_CODE,
      (token) => this.sessions.get(token) === session,
    );
  }

  private isLicensed(): boolean {
    return isLicenseValid(this.license, this.clock.getTimeMs());
  }
}
