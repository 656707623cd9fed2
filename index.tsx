import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/lib/services/device/device-services';

const services = createDeviceServices({
  // app.config.ts fails a release build that has no API address.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
