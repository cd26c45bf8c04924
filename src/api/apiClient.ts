import axios, { isAxiosError, type AxiosAdapter, type AxiosError } from 'axios';

import { ApiError, UNEXPECTED_RESPONSE_CODE } from './ApiError';
import type {
  HttpMethod,
  Operation,
  RequestArguments,
  ResponseBody,
  Route,
  TransferOptions,
} from './operationTypes';
import type { Problem } from './schema.gen';

export const API_BASE_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 20_000;
/** Allows a 50 MB file at about 250 kbit/s. */
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

type RequestMethod<Method extends HttpMethod> = <Path extends Route<Method>>(
  route: Path,
  ...options: RequestArguments<Operation<Method, Path>>
) => Promise<ResponseBody<Operation<Method, Path>>>;

interface UntypedOptions extends TransferOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export type ApiClient = { [Method in HttpMethod]: RequestMethod<Method> } & {
  /** Returns what an image view or a file download needs to fetch `route` by itself. */
  getDownloadSource(
    route: Route<'get'>,
    options?: Pick<UntypedOptions, 'path' | 'query'>,
  ): { uri: string; headers: Record<string, string> };
  /** Returns a client whose writes carry `idempotencyKey` and whose requests `signal` aborts. */
  withIdempotencyKey(idempotencyKey: string, signal?: AbortSignal): ApiClient;
};

export interface ApiClientConfig {
  /** The server's origin, without the base path. */
  apiUrl: string;
  token?: string;
  httpAdapter?: AxiosAdapter;
  /** Called after every request that was not aborted, with its error if it failed. */
  onSettled?: (error?: ApiError) => void;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

function expandRoute(route: string, path: UntypedOptions['path'] = {}): string {
  return route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(path[name])));
}

function toApiError({ response, message }: AxiosError<Partial<Problem> | undefined>): ApiError {
  if (!response?.status) return new ApiError({ status: 0, code: 'network_error', detail: message });
  const { status, data, headers } = response;
  return new ApiError({
    status,
    code: data?.code ?? UNEXPECTED_RESPONSE_CODE,
    detail: data?.detail ?? message,
    fieldErrors: data?.fieldErrors,
    retryAfterMs: Number(headers['retry-after']) * 1000 || undefined,
  });
}

export function createApiClient(config: ApiClientConfig): ApiClient {
  const { apiUrl, token, httpAdapter, onSettled, idempotencyKey } = config;
  const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: apiUrl + API_BASE_PATH,
    headers: authorization,
    paramsSerializer: { indexes: null },
    ...(httpAdapter && { adapter: httpAdapter }),
  });

  async function sendRequest(method: HttpMethod, route: string, options: UntypedOptions = {}) {
    const { path, query, body, formData, onUploadProgress, signal = config.signal } = options;
    try {
      const response = await http.request<unknown>({
        method,
        url: expandRoute(route, path),
        params: query,
        data: formData ?? body,
        headers: {
          ...(method !== 'get' && idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          // Without it, axios on React Native labels the form as URL-encoded.
          ...(formData && { 'Content-Type': 'multipart/form-data' }),
        },
        timeout: formData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
        signal,
      });
      // A captive portal answers 200 with its own page; that must not count as a saved change.
      if (String(response.headers['content-type']).startsWith('text/html')) {
        throw new axios.AxiosError(`${route} answered with an HTML page`);
      }
      onSettled?.();
      return response.data;
    } catch (error) {
      if (!isAxiosError<Partial<Problem> | undefined>(error) || signal?.aborted) throw error;
      const apiError = toApiError(error);
      onSettled?.(apiError);
      throw apiError;
    }
  }

  const bindMethod = <Method extends HttpMethod>(method: Method) =>
    sendRequest.bind(null, method) as RequestMethod<Method>;

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    getDownloadSource: (route, { path, query } = {}) => ({
      uri: http.getUri({ url: expandRoute(route, path), params: query }),
      headers: authorization,
    }),
    withIdempotencyKey: (key, signal) =>
      createApiClient({ ...config, idempotencyKey: key, signal }),
  };
}
