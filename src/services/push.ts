export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** A deep-link path, such as "runs/<id>". */
  path: string;
}

export interface Push {
  /** Requests the notification permission. Resolves to the device token, or null without one. */
  registerDevice(): Promise<string | null>;
  /** Calls listener for each remote message. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Pressing the notification opens the deep link of message.path. */
  showLocalNotification(message: PushMessage): Promise<void>;
}
