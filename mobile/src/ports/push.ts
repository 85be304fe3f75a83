export interface PushMessage {
  title: string
  body: string
}

/** A push service. No feature depends on it. */
export interface Push {
  register(): Promise<void>
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void
}
