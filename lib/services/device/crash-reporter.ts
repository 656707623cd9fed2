import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import type { CrashReporter } from '../crash-reporter';
import { scrubEvent } from './scrub-event';

/** The other default integrations record breadcrumbs, device names and the causes of an error. */
const INTEGRATION_NAMES = ['ReactNativeErrorHandlers', 'RewriteFrames', 'DebugMeta', 'SdkInfo'];

/** Starts Sentry, which then reports unhandled errors too. Without a `dsn`, nothing is reported. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: noop, reportPlaybackFailure: noop };

  // Never add `Sentry.wrap`: it records tapped text and accessibility labels, which hold names.
  Sentry.init({
    dsn,
    release: `fennlo@${Constants.expoConfig?.version}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // The native SDK bypasses `beforeSend`, and stores reports on the device while it is offline.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATION_NAMES.includes(name)),
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    reportPlaybackFailure(audioKey) {
      const error = Object.assign(new Error(), { name: 'PlaybackError' });
      Sentry.captureException(error, { tags: { audioKey } });
    },
  };
}
