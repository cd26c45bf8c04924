import type { paths } from './schema.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes of the OpenAPI file that support `Method`. */
export type Route<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Body> = { content: { 'application/json': Body } };

type PathOption<Op> = Op extends { parameters: { path: infer Path } } ? { path: Path } : unknown;

type QueryOption<Op> = Op extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : unknown;

type BodyOption<Op> = Op extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Op extends { requestBody?: JsonContent<infer Body> }
    ? { body?: Body }
    : unknown;

export interface TransferOptions {
  formData?: FormData;
  /** Receives the fraction sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export type RequestOptions<Op> = PathOption<Op> &
  QueryOption<Op> &
  BodyOption<Op> &
  TransferOptions;

/** Makes the options argument optional for an operation without required inputs. */
export type RequestArguments<Op> =
  object extends RequestOptions<Op>
    ? [options?: RequestOptions<Op>]
    : [options: RequestOptions<Op>];

type BodyOf<Response> = Response extends JsonContent<infer Body> ? Body : void;

export type ResponseBody<Op> = Op extends { responses: infer Responses }
  ? BodyOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
