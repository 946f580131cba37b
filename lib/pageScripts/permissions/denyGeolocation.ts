import { wrapMethod } from '../common/wrapMethod';

function reportDenial(onError: PositionErrorCallback | null | undefined): void {
  // GeolocationPositionError has no constructor.
  const error: GeolocationPositionError = Object.setPrototypeOf(
    { code: GeolocationPositionError.PERMISSION_DENIED, message: 'User denied Geolocation' },
    GeolocationPositionError.prototype,
  );
  // With a microtask, a page that retries from onError would never yield.
  setTimeout(() => onError?.(error));
}

export function denyGeolocation(): void {
  const prototype = window.Geolocation?.prototype;
  let lastWatchId = 0;

  wrapMethod(prototype, 'getCurrentPosition', ({ args: [, onError] }) => reportDenial(onError));
  wrapMethod(prototype, 'watchPosition', ({ args: [, onError] }) => {
    reportDenial(onError);
    lastWatchId += 1;
    return lastWatchId;
  });
}
