import type { TransferResponse } from '../api/ApiClient';

/** Lowercases the header names, and parses the body when its Content-Type is a JSON type. */
export function toTransferResponse(
  status: number,
  rawHeaders: object,
  readBodyText: () => string,
): TransferResponse {
  const headers = Object.fromEntries(
    Object.entries(rawHeaders).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const isJson = String(headers['content-type']).includes('json');
  return { status, headers, data: isJson ? JSON.parse(readBodyText()) : undefined };
}
