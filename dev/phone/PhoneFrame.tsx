import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { previewPhone, usePhoneState } from './previewPhone';

/** The 844 px screen, its bezel and a margin. */
const FRAME_HEIGHT = 900;
const MIN_FRAMED_WINDOW = { width: 760, height: 500 };

interface PhoneFrameProps {
  children: ReactNode;
}

export function PhoneFrame({ children }: PhoneFrameProps) {
  const { isCovered, dialog } = usePhoneState();
  const { width, height } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW.width && height >= MIN_FRAMED_WINDOW.height;

  return (
    <div
      className={isFramed ? 'phone framed' : 'phone'}
      style={isFramed ? { scale: Math.min(1, height / FRAME_HEIGHT) } : undefined}
    >
      <main inert={isCovered || dialog !== null} aria-hidden={isCovered || dialog !== null}>
        {children}
      </main>
      {isCovered && (
        <button className="cover" onClick={() => previewPhone.returnToApp()}>
          Return to the app
        </button>
      )}
      {dialog && (
        <div className="system-scrim">
          <div role="dialog" aria-label={dialog.title}>
            <h2>{dialog.title}</h2>
            <p>{dialog.message}</p>
            <button onClick={() => dialog.onClose(false)}>Cancel</button>
            <button onClick={() => dialog.onClose(true)}>{dialog.confirmLabel}</button>
          </div>
        </div>
      )}
    </div>
  );
}
