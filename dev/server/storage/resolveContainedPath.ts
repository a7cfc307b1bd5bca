import path from 'node:path';

/** Returns the absolute path of `relativePath`. Throws if it is outside `directory`. */
export function resolveContainedPath(directory: string, relativePath: string): string {
  const resolvedPath = path.resolve(directory, relativePath);
  if (!(resolvedPath + path.sep).startsWith(path.resolve(directory) + path.sep)) {
    throw new RangeError(`relativePath ${relativePath} is outside its directory`);
  }
  return resolvedPath;
}
