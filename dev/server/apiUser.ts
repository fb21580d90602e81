import type {
  Acknowledgement,
  Conversation,
  ConversationList,
  Fix,
  FixBatchResult,
  Message,
  MessageList,
  MessageRequest,
  Session,
  User,
} from '@/services/api/schema';

import { EMAILS, HARBOR_AGENCY, type Person } from '../seed/agency';

import type { DevServer } from './startDevServer';
import { waitUntil } from './waitUntil';

type HttpMethod = 'GET' | 'POST' | 'PUT';

/** Calls the API with a user token or an integration key. A string body is sent as plain text. */
export async function callApi<Result>(
  server: DevServer,
  token: string | null,
  method: HttpMethod,
  path: string,
  body?: object | string,
): Promise<Result> {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      'Content-Type': typeof body === 'string' ? 'text/plain' : 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

/** Runs `requestCode` and returns the sign-in code that it causes to be mailed to `email`. */
export async function captureCode(
  server: DevServer,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const earlierMailCount = (await server.listMail(email)).length;
  await requestCode();
  return waitUntil(`a code is mailed to ${email}`, async () => {
    const newMail = (await server.listMail(email)).slice(earlierMailCount);
    return newMail.map((mail) => /\b\d{6}\b/.exec(mail.text)?.[0]).find(Boolean);
  });
}

/** A signed-in person who uses the HTTP API directly: a teammate's phone or the console. */
export class ApiUser {
  private constructor(
    private readonly server: DevServer,
    readonly token: string,
    readonly user: User,
  ) {}

  static async signIn(
    server: DevServer,
    person: Person,
    agencyCode = HARBOR_AGENCY.code,
  ): Promise<ApiUser> {
    const account = { agencyCode, email: EMAILS[person] };
    const code = await captureCode(server, account.email, () =>
      callApi(server, null, 'POST', '/auth/code', account),
    );
    const session = await callApi<Session>(server, null, 'POST', '/auth/verify', {
      ...account,
      code,
    });
    return new ApiUser(server, session.token, session.user);
  }

  call<Result>(method: HttpMethod, path: string, body?: object): Promise<Result> {
    return callApi(this.server, this.token, method, path, body);
  }

  async getConversation(title: string): Promise<Conversation> {
    const { items } = await this.call<ConversationList>('GET', '/conversations');
    const conversation = items.find((item) => item.title === title);
    if (!conversation) throw new Error(`${this.user.displayName} has no conversation "${title}"`);
    return conversation;
  }

  openDirectConversation(userId: string): Promise<Conversation> {
    return this.call('POST', '/conversations/direct', { userId });
  }

  /** The newest page, oldest first. */
  async listMessages(conversationId: string): Promise<Message[]> {
    const { items } = await this.call<MessageList>(
      'GET',
      `/conversations/${conversationId}/messages`,
    );
    return items.reverse();
  }

  sendMessage(
    conversationId: string,
    body: string,
    fields: Partial<MessageRequest> = {},
  ): Promise<Message> {
    return this.call('POST', '/messages', {
      id: crypto.randomUUID(),
      conversationId,
      body,
      ackRequired: false,
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  acknowledgeMessage(
    messageId: string,
    source: Acknowledgement['source'] = 'phone',
  ): Promise<Acknowledgement> {
    return this.call('POST', '/acks', { messageId, source, ackedAt: new Date().toISOString() });
  }

  sendFix(fix: Pick<Fix, 'lat' | 'lon'> & Partial<Fix>): Promise<FixBatchResult> {
    const defaults = {
      accuracyM: 8,
      heading: null,
      batteryPct: 80,
      recordedAt: new Date().toISOString(),
    };
    return this.call('POST', '/fixes/batch', { fixes: [{ ...defaults, ...fix }] });
  }
}
