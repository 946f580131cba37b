import { wrapMethod } from '../common/wrapMethod';
import { rejectRequest } from './denial';

export function denyNotifications(): void {
  if (window.Notification) {
    Object.defineProperty(Notification, 'permission', { get: () => 'denied' });
  }
  wrapMethod(window.Notification, 'requestPermission', ({ args: [onResult] }) => {
    setTimeout(() => onResult?.('denied'));
    return Promise.resolve('denied');
  });
  wrapMethod(window.PushManager?.prototype, 'subscribe', rejectRequest);
  wrapMethod(window.PushManager?.prototype, 'permissionState', () => Promise.resolve('denied'));
}
