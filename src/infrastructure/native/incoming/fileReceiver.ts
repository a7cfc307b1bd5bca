/** The platform-specific transfer of files from other apps into the queue. */
export interface FileReceiver {
  /** Queues the files in the value of expo-share-intent's `onChange` event. */
  receiveShare(payload: unknown): Promise<void>;
  /** Queues all pending files. `openedUrl` is the URL that opened the app since the last call. */
  collectFiles(openedUrl: string | null): Promise<void>;
}
