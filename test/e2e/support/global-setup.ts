// Playwright calls the function that `startServers` returns after the last test.
export { startServers as default } from './servers';
