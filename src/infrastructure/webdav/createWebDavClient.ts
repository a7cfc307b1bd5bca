import { createStatusError } from './createStatusError';
import { parseMultistatus, type WebDavResource } from './parseMultistatus';
import { sendRequest, type WebDavRequest, type WebDavResponse } from './sendRequest';
import { type NasLogin, SyncError } from '../services/syncServices';

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/></prop></propfind>';

/** Paths are relative to the server URL, and a directory's path ends with `/`. */
export interface WebDavClient {
  /** Resolves with the directory itself and its children, or with none if it does not exist. */
  listDirectory(directoryPath: string): Promise<WebDavResource[]>;
  /** Resolves with null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Resolves with null if the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates missing directories, and rejects unless the stored size equals `bytes.length`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  removeFile(path: string): Promise<void>;
}

function getParentPath(path: string): string {
  return path.replace(/[^/]+\/?$/, '');
}

export function createWebDavClient(login: NasLogin): WebDavClient {
  async function sendCheckedRequest(
    request: WebDavRequest,
    expectedStatuses: readonly number[],
  ): Promise<WebDavResponse> {
    const response = await sendRequest(login, request);
    if (!expectedStatuses.includes(response.status)) throw createStatusError(request, response);
    return response;
  }

  async function findResources(path: string, depth: '0' | '1'): Promise<WebDavResource[]> {
    const headers = { Depth: depth, 'Content-Type': 'application/xml; charset=utf-8' };
    const request: WebDavRequest = { method: 'PROPFIND', path, headers, body: PROPFIND_BODY };
    const { status, body } = await sendCheckedRequest(request, [207, 404]);
    return status === 404 ? [] : parseMultistatus(body);
  }

  async function hasDirectory(directoryPath: string): Promise<boolean> {
    const resources = await findResources(directoryPath, '0');
    return resources.length > 0;
  }

  async function ensureDirectory(directoryPath: string): Promise<void> {
    if (await hasDirectory(directoryPath)) return;
    if (directoryPath === '') throw new SyncError('notWebDav', 'The server URL does not exist');

    await ensureDirectory(getParentPath(directoryPath));
    const request: WebDavRequest = { method: 'MKCOL', path: directoryPath };
    const response = await sendRequest(login, request);
    // MKCOL also fails if another device has just created the directory.
    if (response.status !== 201 && !(await hasDirectory(directoryPath))) {
      throw createStatusError(request, response);
    }
  }

  async function getFileSize(path: string): Promise<number | null> {
    const [resource] = await findResources(path, '0');
    return resource?.byteCount ?? null;
  }

  return {
    getFileSize,
    listDirectory: (directoryPath) => findResources(directoryPath, '1'),

    async readFile(path) {
      const { status, body } = await sendCheckedRequest({ method: 'GET', path }, [200, 404]);
      return status === 404 ? null : body;
    },

    async writeFile(path, bytes) {
      await ensureDirectory(getParentPath(path));
      const headers = { 'Content-Type': 'application/octet-stream' };
      await sendCheckedRequest({ method: 'PUT', path, headers, body: bytes }, [200, 201, 204]);

      const storedByteCount = await getFileSize(path);
      if (storedByteCount !== bytes.length) {
        const message = `/${path} has ${storedByteCount} bytes after PUT; expected ${bytes.length}`;
        throw new SyncError('corruptTransfer', message);
      }
    },

    async removeFile(path) {
      await sendCheckedRequest({ method: 'DELETE', path }, [200, 204, 404]);
    },
  };
}
