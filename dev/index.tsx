import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';

import { App } from '@/app/App';

import { createDevServices } from './dev-services';
import { Gallery } from './gallery/Gallery';
import { loadSampleCaseload } from './sample-data/load-sample-caseload';

const services = createDevServices();
const sampleSize = process.env.EXPO_PUBLIC_SAMPLE_DATA;
const sampleDataPromise = sampleSize
  ? loadSampleCaseload(services.keyValueStore, sampleSize)
  : null;

function DevRoot(): ReactElement {
  if (process.env.EXPO_PUBLIC_DEV_SCREEN === 'gallery') return <Gallery />;
  if (sampleDataPromise) use(sampleDataPromise);
  return <App services={services} />;
}

registerRootComponent(DevRoot);
