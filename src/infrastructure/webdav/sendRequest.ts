import { parseServerUrl } from './parseServerUrl';
import { type NasLogin, SyncError, type SyncFailureCause } from '../services/syncServices';

const METADATA_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 300_000;

/** iOS reports TLS failures only as a message in the device's language. */
const CERTIFICATE_ERROR = /[cz]ertifi[ck]a|сертификат|trust anchor/i;

export interface WebDavRequest {
  method: 'GET' | 'PUT' | 'DELETE' | 'MKCOL' | 'PROPFIND';
  /** Relative to the server URL. A directory's path ends with `/`. */
  path: string;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
}

export interface WebDavResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

function createAuthorizationHeader({ user, password }: NasLogin): string {
  const utf8Bytes = new TextEncoder().encode(`${user}:${password}`);
  return `Basic ${btoa(String.fromCharCode(...utf8Bytes))}`;
}

function classifyNetworkError(error: unknown, signal: AbortSignal): SyncFailureCause {
  if (signal.aborted) return 'timeout';
  const description = `${String(error)} ${String((error as Error).cause)}`;
  return CERTIFICATE_ERROR.test(description) ? 'untrustedCertificate' : 'unreachable';
}

/** Resolves for every HTTP status. Redirects are not followed, so the login stays on its host. */
export async function sendRequest(
  login: NasLogin,
  { method, path, headers, body }: WebDavRequest,
): Promise<WebDavResponse> {
  const url = parseServerUrl(login.url) + path;
  const abortController = new AbortController();
  const isTransfer = method === 'GET' || method === 'PUT';
  const timeoutMs = isTransfer ? TRANSFER_TIMEOUT_MS : METADATA_TIMEOUT_MS;
  const timer = setTimeout(() => abortController.abort(), timeoutMs);

  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...headers,
        Authorization: createAuthorizationHeader(login),
        'Cache-Control': 'no-cache, no-store',
      },
      body: body as BodyInit | undefined,
      credentials: 'omit',
      redirect: 'manual',
      signal: abortController.signal,
    });
    const responseBody = new Uint8Array(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  } catch (error) {
    const failureCause = classifyNetworkError(error, abortController.signal);
    throw new SyncError(failureCause, `${method} /${path} failed`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
