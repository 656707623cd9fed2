import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';

import { createDevServices } from './dev-services';
import { Gallery } from './gallery/Gallery';

const services = createDevServices();

function DevRoot(): ReactElement {
  return process.env.EXPO_PUBLIC_DEV_SCREEN === 'gallery' ? (
    <Gallery />
  ) : (
    <App services={services} />
  );
}

registerRootComponent(DevRoot);
