/** The `data` of a push message. */
export interface PushData {
  type: string;
  refId: string;
  customerNo?: string;
}

export interface PushService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Opens the system settings in which the permission can be changed. */
  openSettings(): Promise<void>;
  /** Requires the permission and a connection. */
  getDevice(): Promise<{ pushToken: string; platform: 'ios' | 'android' }>;
  /** Reports every tap, starting with one that launched the app. Returns the unsubscribe function. */
  watchTaps(onTap: (data: PushData) => void): () => void;
}
