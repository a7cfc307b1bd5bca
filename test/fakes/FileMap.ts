function listAncestorUris(uri: string): string[] {
  return Array.from(uri.matchAll(/\/+/g), (match) => uri.slice(0, match.index + match[0].length));
}

/** File contents by URI. Listing a directory does not scan the files outside it. */
export class FileMap extends Map<string, Uint8Array> {
  private readonly urisByDirectory = new Map<string, Set<string>>();

  /** Includes the files of subdirectories. `directoryUri` ends with a slash. */
  listUris(directoryUri: string): string[] {
    return [...(this.urisByDirectory.get(directoryUri) ?? [])];
  }

  override set(uri: string, bytes: Uint8Array): this {
    for (const directoryUri of listAncestorUris(uri)) {
      const uris = this.urisByDirectory.get(directoryUri) ?? new Set();
      this.urisByDirectory.set(directoryUri, uris.add(uri));
    }
    return super.set(uri, bytes);
  }

  override delete(uri: string): boolean {
    for (const directoryUri of listAncestorUris(uri)) {
      const uris = this.urisByDirectory.get(directoryUri);
      uris?.delete(uri);
      if (uris?.size === 0) this.urisByDirectory.delete(directoryUri);
    }
    return super.delete(uri);
  }

  override clear(): void {
    this.urisByDirectory.clear();
    super.clear();
  }
}
