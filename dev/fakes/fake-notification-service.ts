import type { LocalNotification, NotificationService } from '@/core/device/notification-service';
import type { PermissionStatus } from '@/core/device/permission-status';

interface ScheduledNotification extends LocalNotification {
  readonly deliveryTime: Date;
}

/**
 * Records notifications. The permission starts as granted; a request grants an undetermined one.
 */
export class FakeNotificationService implements NotificationService {
  readonly shownNotifications: LocalNotification[] = [];
  readonly scheduledNotifications = new Map<string, ScheduledNotification>();
  exactAlarmPermission: PermissionStatus = 'granted';
  private readonly pressListeners = new Set<(url: string) => void>();
  private permission: PermissionStatus = 'granted';

  setPermission(status: PermissionStatus): void {
    this.permission = status;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async registerChannels(): Promise<void> {}

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async getExactAlarmPermission(): Promise<PermissionStatus> {
    return this.exactAlarmPermission;
  }

  async requestExactAlarmPermission(): Promise<PermissionStatus> {
    this.exactAlarmPermission = 'granted';
    return this.exactAlarmPermission;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, deliveryTime: Date): Promise<void> {
    this.scheduledNotifications.set(notification.id, { ...notification, deliveryTime });
  }

  async cancelScheduledNotification(id: string): Promise<boolean> {
    return this.scheduledNotifications.delete(id);
  }

  subscribeToPresses(listener: (url: string) => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressNotification({ url }: LocalNotification): void {
    if (url) this.pressListeners.forEach((listener) => listener(url));
  }

  /** Shows the scheduled notifications that are due, which simulates delivery by the system. */
  deliverDueNotifications(): void {
    for (const { deliveryTime, ...notification } of this.scheduledNotifications.values()) {
      if (deliveryTime.getTime() > Date.now()) continue;
      this.scheduledNotifications.delete(notification.id);
      this.shownNotifications.push(notification);
    }
  }
}
