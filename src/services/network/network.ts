/** Whether the device has a connection. A server may still be out of reach. */
export interface Network {
  isOnline(): Promise<boolean>;
  /** The listener may also hear a state that has not changed. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
