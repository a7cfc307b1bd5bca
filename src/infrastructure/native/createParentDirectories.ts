import { File } from 'expo-file-system';

export function createParentDirectories(fileUri: string): void {
  new File(fileUri).parentDirectory.create({ intermediates: true, idempotent: true });
}
