import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

const OPENAPI_PATH = path.join(__dirname, '../../server/api/openapi.yaml');

interface Operation {
  requestBody?: Payload;
  responses: Record<string, Payload | undefined>;
}

interface Payload {
  $ref?: string;
  content?: Record<string, { schema: { $ref?: string } } | undefined>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation | undefined> | undefined>;
  components: { responses: Record<string, Payload | undefined> };
}

/** Ajv accepts OpenAPI's `nullable` only beside `type`, so it is rewritten as JSON Schema. */
function rewriteNullable(_key: unknown, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || !('nullable' in value)) return value;
  const { nullable: _nullable, ...schema } = value;
  return { anyOf: [{ type: 'null' }, schema] };
}

const document = parse(readFileSync(OPENAPI_PATH, 'utf8'), rewriteNullable) as OpenApiDocument;
const ajv = new Ajv({ strict: false, schemas: { openapi: { components: document.components } } });
addFormats(ajv);

function assertMatchesSchema(reference: string, value: unknown): void {
  if (!ajv.validate(`openapi${reference}`, value)) {
    throw new Error(`Value does not match ${reference}: ${ajv.errorsText()}`);
  }
}

function assertMatchesPayload(payload: Payload, body: unknown): void {
  const sharedResponse = document.components.responses[payload.$ref?.split('/').at(-1) ?? ''];
  const [mediaType] = Object.values((sharedResponse ?? payload).content ?? {});
  if (mediaType?.schema.$ref) assertMatchesSchema(mediaType.schema.$ref, body);
}

function getOperation(route: string): Operation {
  const [method = '', pathTemplate = ''] = route.split(' ');
  const operation = document.paths[pathTemplate]?.[method.toLowerCase()];
  if (!operation) throw new Error(`Route ${route} is not in openapi.yaml`);
  return operation;
}

/** `route` is a method and a path template, such as `GET /incidents/{id}`. */
export function assertValidRequest(route: string, body: unknown): void {
  assertMatchesPayload(getOperation(route).requestBody ?? {}, body);
}

export function assertValidResponse(route: string, status: number, body: unknown): void {
  const response = getOperation(route).responses[status >= 400 ? 'default' : status];
  if (!response) throw new Error(`Route ${route} has no response with status ${status}`);
  assertMatchesPayload(response, body);
}

export function assertValidFrame(frame: unknown): void {
  assertMatchesSchema('#/components/schemas/Frame', frame);
}

/** Finds the route of a request, and the value of its `{id}` parameter. */
export function matchRoute(method: string, pathname: string): { route: string; id: string } {
  for (const pathTemplate of Object.keys(document.paths)) {
    const match = new RegExp(`^${pathTemplate.replace('{id}', '([^/]+)')}$`).exec(pathname);
    if (match) return { route: `${method.toUpperCase()} ${pathTemplate}`, id: match[1] ?? '' };
  }
  throw new Error(`Path ${pathname} is not in openapi.yaml`);
}
