/** Reads the query of a URL, or a bare query string. The URL is never opened. */
export function parseQuery(payload: string): URLSearchParams {
  return new URLSearchParams(payload.slice(payload.indexOf('?') + 1));
}
