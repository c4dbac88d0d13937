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
  /**
   * Calls listener with the path of each pressed notification, starting with a press that came
   * while there was no listener. Returns the unsubscribe function.
   */
  onPress(listener: (path: string) => void): () => void;
  showLocalNotification(message: PushMessage): Promise<void>;
  /** Removes the app's notifications from the system's list. */
  clearNotifications(): Promise<void>;
}
