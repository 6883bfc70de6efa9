import axios, { type AxiosResponse } from 'axios';
import {
  type Download,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type Route,
  typeOfDownload,
} from '../../domain/api/endpoint';
import { DEVICE_HEADER, refusalSchema, UNATTENDED_HEADER, waitingSchema } from '../../domain/api/schemas';
import { currentLanguage } from '../../locales/i18n';
import { expireSession, session } from '../session/session';
import { ApiError } from './ApiError';
import { baseUrl } from './baseUrl';
import { hearServerTime } from './serverClock';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const DOWNLOAD_TIMEOUT_MS = 600_000;

export interface CallOptions {
  idempotencyKey?: string;
  deviceId?: string;
  /** It is made on a timer, whether or not anyone is there. */
  isUnattended?: boolean;
  /** A file on the phone, or a Blob in a browser. */
  image?: { uri: string } | Blob;
  /** From 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
  /** In place of the session's. */
  token?: string;
  signal?: AbortSignal;
  /** An earlier answer to the same call, which is returned if the server says that it still holds. */
  known?: unknown;
  /** For an endpoint that has a pulse. Its call has no time limit of its own. */
  onPulse?: () => void;
}

/** Not kept on disk: a later release of the app may read more of an answer than this one kept. */
const etags = new WeakMap<object, string>();
const etagOf = (answer: unknown) => etags.get(answer as object);

type SendOptions = CallOptions & { downloadType?: string };

type Fields = Record<string, unknown>;
interface Parts {
  params?: Fields;
  query?: Fields;
  body?: Fields;
}

const presentFields = (fields: Fields = {}) => Object.entries(fields).filter(([, value]) => value != null);

/** The path and query of a call. Equal inputs give equal text. */
export function pathFor(endpoint: Route, input: unknown): string {
  const { params, query } = input as Parts;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));
  const pairs = presentFields(query).map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.sort().join('&')}` : path;
}

function multipart(fields: Fields | undefined, image: CallOptions['image']): FormData {
  const form = new FormData();
  for (const [name, value] of presentFields(fields)) form.append(name, String(value));
  // React Native's FormData streams a file that is described this way.
  if (image && 'uri' in image) form.append('image', { uri: image.uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob);
  else if (image) form.append('image', image, 'image.jpg');
  return form;
}

async function send(endpoint: Route, input: unknown, token: string | null, options: SendOptions): Promise<AxiosResponse<unknown>> {
  const { body } = input as Parts;
  const { onUploadProgress } = options;
  const baseURL = baseUrl();
  const timeout = options.downloadType ? DOWNLOAD_TIMEOUT_MS : endpoint.hasImage ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
  const etag = etagOf(options.known);
  const startedAt = Date.now();
  try {
    return await axios.request({
      baseURL,
      url: pathFor(endpoint, input),
      method: endpoint.method,
      data: endpoint.hasImage ? multipart(body, options.image) : (body ?? (endpoint.method === 'GET' ? undefined : {})),
      headers: {
        'Accept-Language': currentLanguage(),
        ...(endpoint.hasImage && { 'Content-Type': 'multipart/form-data' }),
        ...(options.downloadType && { Accept: options.downloadType }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(options.idempotencyKey && { 'Idempotency-Key': options.idempotencyKey }),
        ...(options.deviceId && { [DEVICE_HEADER]: options.deviceId }),
        ...(options.isUnattended && { [UNATTENDED_HEADER]: '1' }),
        ...(etag && { 'If-None-Match': etag }),
      },
      ...(options.onPulse ? { onDownloadProgress: options.onPulse } : { timeout }),
      transitional: { clarifyTimeoutError: true },
      signal: options.signal,
      onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
      validateStatus: null,
      ...(options.downloadType && { responseType: 'blob' }),
    });
  } catch (error) {
    if (axios.isCancel(error)) throw new ApiError('cancelled');
    // Android reports a request that it has timed out as any other network error.
    const isLate = (axios.isAxiosError(error) && error.code === 'ETIMEDOUT') || Date.now() - startedAt >= timeout;
    throw new ApiError(isLate ? 'timeout' : 'offline');
  }
}

async function sendOrRefuse(endpoint: Route, input: unknown, options: SendOptions): Promise<AxiosResponse<unknown>> {
  const token = endpoint.access === 'public' ? null : (options.token ?? session.getState().token);
  const response = await send(endpoint, input, token, options);
  const { status, data } = response;
  if (status < 400) return response;
  if (status >= 500) throw new ApiError(refusalSchema.safeParse(data).data?.isUntouched ? 'no_room' : 'server', status);
  const body: unknown = options.downloadType ? await new Response(data as Blob).json().catch(() => null) : data;
  const refusal = refusalSchema.safeParse(body).data;
  if (refusal && status === 401 && token) expireSession(token);
  throw new ApiError(refusal ?? 'unexpected', status);
}

/** Calls the API and checks its answer against the endpoint's schema. It rejects with an ApiError. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: CallOptions = {}
): Promise<EndpointResponse<E>> {
  const askedAt = Date.now();
  const { status, data, headers } = await sendOrRefuse(endpoint, input, options);
  if (status === 304 && etagOf(options.known)) return options.known as EndpointResponse<E>;
  const answer = (status === 202 ? waitingSchema : endpoint.response).safeParse(data);
  if (!answer.success) throw new ApiError('unexpected', status);
  // A held answer is dated when its first pulse left.
  if (!options.onPulse) hearServerTime(headers.date, askedAt);
  if (typeof headers.etag === 'string') etags.set(answer.data as object, headers.etag);
  return answer.data as EndpointResponse<E>;
}

/** For a browser, which keeps a large Blob on disk. It rejects with an ApiError. */
export async function fetchDownload(endpoint: Download, input: object): Promise<Blob> {
  const downloadType = typeOfDownload(endpoint);
  const { status, data } = await sendOrRefuse(endpoint, input, { downloadType });
  if (!(data instanceof Blob && data.type.startsWith(downloadType))) throw new ApiError('unexpected', status);
  return data;
}
