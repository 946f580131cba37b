import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { ControlStrip } from './phone/ControlStrip';
import { PhoneFrame } from './phone/PhoneFrame';
import { previewServices } from './services/previewServices';
import './phone/phoneFrame.css';
import './phone/controlStrip.css';

function Preview() {
  return (
    <div className="preview">
      <PhoneFrame>
        <App services={previewServices} />
      </PhoneFrame>
      <ControlStrip />
    </div>
  );
}

registerRootComponent(Preview);
