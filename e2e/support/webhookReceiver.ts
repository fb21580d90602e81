import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface WebhookRequest {
  headers: Record<string, string>;
  body: string;
}

export interface WebhookReceiver {
  url: string;
  requests: WebhookRequest[];
  close(): void;
}

/** A dispatch system's endpoint on loopback, which accepts and records every request. */
export async function startWebhookReceiver(): Promise<WebhookReceiver> {
  const requests: WebhookRequest[] = [];
  const server = createServer(async (request, response) => {
    requests.push({
      headers: request.headers as Record<string, string>,
      body: await text(request),
    });
    response.writeHead(204).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/readback`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
