import type {
  LocalNotification,
  LocalNotifications,
  NotificationTarget,
} from '../../../src/domain/adapters/notifications';

/** Records notifications instead of handing them to the system. */
export class FakeLocalNotifications implements LocalNotifications {
  isPermissionGranted = true;
  hasOpenedSettings = false;
  /** Every call of `displayNotification` since the last dismissal, updates included. */
  displayed: LocalNotification[] = [];
  private pressListener?: (target: NotificationTarget) => void;
  private launchTarget?: NotificationTarget;

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<void> {}

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    this.displayed.push(notification);
  }

  async dismissNotifications(): Promise<void> {
    this.displayed = [];
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void {
    this.pressListener = listener;
    if (this.launchTarget) {
      listener(this.launchTarget);
      this.launchTarget = undefined;
    }
    return () => (this.pressListener = undefined);
  }

  /** Before the app has started, this is the tap that launches it. */
  pressNotification(target: NotificationTarget): void {
    if (this.pressListener) {
      this.pressListener(target);
    } else {
      this.launchTarget = target;
    }
  }
}
