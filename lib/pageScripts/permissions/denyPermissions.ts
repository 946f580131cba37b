import { wrapMethod } from '../common/wrapMethod';
import { denyGeolocation } from './denyGeolocation';
import { denyMediaCapture } from './denyMediaCapture';
import { denyNotifications } from './denyNotifications';

const DENIED_PERMISSIONS = ['camera', 'geolocation', 'microphone', 'notifications', 'push'];

// PermissionStatus has no constructor, and addEventListener needs a real EventTarget.
function createDeniedStatus(name: string): PermissionStatus {
  const status = Object.assign(new EventTarget(), { name, state: 'denied', onchange: null });
  return Object.setPrototypeOf(status, PermissionStatus.prototype);
}

/**
 * Gives pages the standard denial at once. Native code grants nothing either, but can leave a
 * request unanswered or report its state as "prompt".
 */
export function denyPermissions(): void {
  denyGeolocation();
  denyMediaCapture();
  denyNotifications();
  wrapMethod(window.Permissions?.prototype, 'query', ({ args: [descriptor], callOriginal }) =>
    DENIED_PERMISSIONS.includes(descriptor?.name)
      ? Promise.resolve(createDeniedStatus(descriptor.name))
      : callOriginal(),
  );
}
