import type { PermissionStatus } from './permission-status';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly shouldVibrate: boolean;
  /** The route that a press on the notification opens. */
  readonly url?: string;
}

/** Translated names of the two Android channels, as the system settings list them. */
export interface NotificationChannelNames {
  readonly vibrating: string;
  readonly nonVibrating: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  /** Creates or renames the channels. Android shows no permission prompt until one exists. */
  registerChannels(channelNames: NotificationChannelNames): Promise<void>;
  requestPermission(): Promise<PermissionStatus>;
  /** Without this Android permission, a scheduled notification can be minutes late. */
  getExactAlarmPermission(): Promise<PermissionStatus>;
  /** Opens the system settings, and resolves when the rider returns. */
  requestExactAlarmPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * The system delivers `notification` at `deliveryTime` (device clock), even if the app is
   * suspended.
   */
  scheduleNotification(notification: LocalNotification, deliveryTime: Date): Promise<void>;
  /** @returns False if no notification with this id was awaiting delivery. */
  cancelScheduledNotification(id: string): Promise<boolean>;
  /**
   * Calls `listener` with the `url` of each pressed notification, including the one that started
   * the app.
   *
   * @returns The function that unsubscribes.
   */
  subscribeToPresses(listener: (url: string) => void): () => void;
}
