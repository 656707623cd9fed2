import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';

import { createFakeServices, type FakeServices } from './fake-services';
import { seedStorage, type StorageSeed } from './seed-storage';

/** Advances the fake clock and lets the promises and renders that follow settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services: FakeServices) {
  await render(<App services={services} />);
  await advanceTime();
  return { services, user: userEvent.setup() };
}

/** Renders the whole app, with fake timers, on a device that holds `seed`. */
export async function renderApp({
  services = createFakeServices(),
  ...seed
}: StorageSeed & { services?: FakeServices } = {}) {
  jest.useFakeTimers();
  if (Object.keys(seed).length > 0) await seedStorage(services.keyValueStore, seed);
  return mountApp(services);
}

/** Discards everything that is in memory, as a kill does, and launches again on the same device. */
export async function relaunchApp(services: FakeServices) {
  await screen.unmount();
  jest.clearAllTimers();
  return mountApp(services);
}
