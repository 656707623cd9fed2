import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';

import { createFakeServices } from './fake-services';
import { seedStorage } from './seed-storage';

type FakeServices = ReturnType<typeof createFakeServices>;
type StoredData = Parameters<typeof seedStorage>[1];

/** Advances the fake clock and lets the promises and renders that follow settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services: FakeServices) {
  await render(<App services={services} />);
  await advanceTime();
  return { services, user: userEvent.setup() };
}

/** Renders the whole app, with fake timers, on a device that holds `storedData`. */
export async function renderApp({
  services = createFakeServices(),
  ...storedData
}: StoredData & { services?: FakeServices } = {}) {
  jest.useFakeTimers();
  if (Object.keys(storedData).length > 0) await seedStorage(services.keyValueStore, storedData);
  return launchApp(services);
}

/** Discards everything that is in memory, as a kill does, and launches again on the same device. */
export async function relaunchApp(services: FakeServices) {
  await screen.unmount();
  jest.clearAllTimers();
  return launchApp(services);
}
