import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeServices } from '@/native/createNativeServices';

const services = createNativeServices();

function PhoneApp() {
  return createElement(App, { services });
}

registerRootComponent(PhoneApp);
