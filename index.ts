import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceServices } from '@/lib/device/deviceServices';
import type { Services } from '@/lib/device/services';

import { pinnedHttpTransport } from './modules/pinned-http';

const services: Services = { ...deviceServices, transport: pinnedHttpTransport };

registerRootComponent(() => createElement(App, { services }));
