import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put';

/** The paths of the OpenAPI file that support `Method`. */
export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

export type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> };
}
  ? Body
  : void;

export interface CommonOptions {
  signal?: AbortSignal;
  /** Replaces the session's token; null sends none. A refusal then does not affect the session. */
  token?: string | null;
}

type RequestOptions<Operation> = CommonOptions &
  (Operation extends { parameters: infer Parameters }
    ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
    : unknown) &
  (Operation extends { requestBody: JsonContent<infer Body> } ? { body: Body } : unknown);

/** The options argument, which is required only when the operation has required input. */
export type RequestArguments<Operation> =
  CommonOptions extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];
