import { SyncError } from '../services/syncServices';

const URL_SCHEME = /^[a-z][a-z\d+.-]*:\//i;
const IPV4_ADDRESS = /^\d+(\.\d+){3}$/;
const LOCAL_IPV4_PREFIX = /^(10|127|169\.254|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
/** Loopback, unique local (fc00::/7) and link-local (fe80::/10) addresses. */
const LOCAL_IPV6_PREFIX = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

function isLocalNetworkHost(hostname: string): boolean {
  if (IPV4_ADDRESS.test(hostname)) return LOCAL_IPV4_PREFIX.test(hostname);
  if (hostname.startsWith('[')) return LOCAL_IPV6_PREFIX.test(hostname);
  return hostname.endsWith('.local') || !hostname.includes('.');
}

function parseUrl(text: string): URL {
  try {
    return new URL(URL_SCHEME.test(text) ? text : `https://${text}`);
  } catch (error) {
    throw new SyncError('invalidUrl', 'url cannot be parsed', { cause: error });
  }
}

/** Returns the typed server address as a directory URL. The scheme defaults to https. */
export function parseServerUrl(text: string): string {
  const { protocol, hostname, origin, pathname } = parseUrl(text.trim());
  if (protocol !== 'https:' && protocol !== 'http:') {
    throw new SyncError('invalidUrl', `The url protocol is ${protocol}; expected http: or https:`);
  }
  if (protocol === 'http:' && !isLocalNetworkHost(hostname)) {
    throw new SyncError('insecureUrl', `Host ${hostname} is not local, so it requires https`);
  }
  return origin + (pathname.endsWith('/') ? pathname : `${pathname}/`);
}
