import { wrapMethod } from '../common/wrapMethod';
import { createDenialError, rejectRequest } from './denial';

type LegacyGetUserMedia = (
  constraints: MediaStreamConstraints,
  onSuccess: (stream: MediaStream) => void,
  onError?: (error: DOMException) => void,
) => void;

/** Legacy and prefixed APIs that TypeScript's DOM library leaves out. */
interface LegacyNavigator extends Navigator {
  getUserMedia?: LegacyGetUserMedia;
  webkitGetUserMedia?: LegacyGetUserMedia;
}

type SpeechRecognizer = EventTarget & { start(): void };

interface SpeechWindow extends Window {
  webkitSpeechRecognition?: { prototype: SpeechRecognizer; new (): SpeechRecognizer };
}

function denyLegacyGetUserMedia(prototype: LegacyNavigator): void {
  for (const name of ['getUserMedia', 'webkitGetUserMedia'] as const) {
    wrapMethod(prototype, name, ({ args: [, , onError] }) => {
      setTimeout(() => onError?.(createDenialError()));
    });
  }
}

// Speech recognition opens the microphone without getUserMedia.
function denySpeechRecognition({ webkitSpeechRecognition }: SpeechWindow): void {
  wrapMethod(webkitSpeechRecognition?.prototype, 'start', ({ receiver }) => {
    setTimeout(() => {
      receiver.dispatchEvent(Object.assign(new Event('error'), { error: 'not-allowed' }));
      receiver.dispatchEvent(new Event('end'));
    });
  });
}

export function denyMediaCapture(): void {
  wrapMethod(window.MediaDevices?.prototype, 'getUserMedia', rejectRequest);
  wrapMethod(window.MediaDevices?.prototype, 'getDisplayMedia', rejectRequest);
  denyLegacyGetUserMedia(Navigator.prototype);
  denySpeechRecognition(window);
}
