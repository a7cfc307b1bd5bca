/** The platform's way of getting handed-over files into the queue. */
export interface FileReceiver {
  /** Queues the files in the value of expo-share-intent's `onChange` event. */
  receiveShare(payload: unknown): Promise<void>;
  /** Queues all waiting files. `openedUrl` is the URL that opened the app since the last call. */
  collectFiles(openedUrl: string | null): Promise<void>;
}
