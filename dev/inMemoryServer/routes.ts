import type {
  AckRequest,
  DirectConversationRequest,
  MessageRequest,
  ReceiptsRequest,
  Snapshot,
  TrackingConfig,
  User,
} from '@/services/api/schema';

import { createJsonResponse, createProblemResponse } from './http';
import type { InMemoryServer } from './InMemoryServer';

const NO_CONTENT = { status: 204 };
const NOT_FOUND = createProblemResponse(404, 'not_found');
const EMPTY_LIST = createJsonResponse({ items: [], nextCursor: null });

/** The routes that every signed-in phone calls. A feature's tests add its own with `setRoute`. */
export function addDefaultRoutes(server: InMemoryServer): void {
  server.setRoute('GET /license', () =>
    server.license
      ? createJsonResponse(server.license)
      : createProblemResponse(404, 'license_missing'),
  );
  server.setRoute('GET /snapshot', (_request, user) =>
    createJsonResponse(createSnapshot(server, user)),
  );
  server.setRoute('GET /events', ({ query }, user) => {
    const page = server.events.listEvents(user.id, String(query.cursor));
    return page ? createJsonResponse(page) : createProblemResponse(410, 'cursor_expired');
  });
  server.setRoute('GET /tracking-states', () => EMPTY_LIST);
  server.setRoute('GET /vehicles', () => EMPTY_LIST);
  server.setRoute('GET /media', () => EMPTY_LIST);
  server.setRoute('POST /tracking-config/applied', () => NO_CONTENT);
  addMessagingRoutes(server);
}

function addMessagingRoutes(server: InMemoryServer): void {
  const { messaging } = server;
  server.setRoute('GET /conversations', (_request, user) =>
    createJsonResponse({ items: messaging.listConversations(user), nextCursor: null }),
  );
  server.setRoute<DirectConversationRequest>('POST /conversations/direct', ({ body }, user) => {
    const otherUser = server.users.get(body.userId);
    if (!otherUser) return NOT_FOUND;
    const conversationId = messaging.addConversation([user, otherUser], {
      kind: 'direct',
      title: null,
    });
    return createJsonResponse(
      messaging.listConversations(user).find(({ id }) => id === conversationId),
    );
  });
  server.setRoute('GET /conversations/{id}/messages', ({ id, query }, user) => {
    if (!messaging.findReceipt(user, id)) return NOT_FOUND;
    const beforeSequence = Number(query.beforeSequence ?? Infinity);
    const messages = messaging.listMessages(id).filter(({ sequence }) => sequence < beforeSequence);
    return createJsonResponse({
      items: messages.slice(-Number(query.limit)).reverse(),
      nextCursor: null,
    });
  });
  server.setRoute<MessageRequest>('POST /messages', ({ body }, user) => {
    const storedMessage = messaging.messages.get(body.id);
    if (storedMessage) return createJsonResponse(storedMessage);
    if (!messaging.findReceipt(user, body.conversationId)) return NOT_FOUND;
    return createJsonResponse(messaging.addMessage(user, body.conversationId, body.body, body));
  });
  server.setRoute<AckRequest>('POST /acks', ({ body }, user) => {
    const message = messaging.messages.get(body.messageId);
    return message ? createJsonResponse(messaging.addAck(user, message, body)) : NOT_FOUND;
  });
  server.setRoute<ReceiptsRequest>('POST /receipts', ({ body }, user) => {
    body.receipts.forEach((report) => messaging.reportReceipt(user, report));
    return NO_CONTENT;
  });
}

function createSnapshot(server: InMemoryServer, user: User): Partial<Snapshot> {
  return {
    cursor: server.events.getCursor(),
    user,
    agency: server.agency,
    license: server.license ?? undefined,
    users: [...server.users.values()],
    teams: [],
    conversations: server.messaging.listConversations(user),
    pendingAckMessages: server.messaging.listPendingAckMessages(user),
    trackingConfig: createDefaultTrackingConfig(user),
    incidents: [],
    mediaPins: [],
    hrSettings: { userId: user.id, enabled: false, highBpm: 160, lowBpm: 45 },
    hrAlerts: [],
    ...server.getSnapshotFields(user),
  };
}

export function createDefaultTrackingConfig(user: User): TrackingConfig {
  return {
    userId: user.id,
    enabled: false,
    intervalSec: 60,
    lockedByConsole: false,
    updatedBy: user.id,
    updatedAt: new Date(0).toISOString(),
    version: 0,
    appliedVersion: 0,
  };
}
