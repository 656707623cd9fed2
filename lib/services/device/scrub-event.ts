import { type ErrorEvent, getClient } from '@sentry/react-native';
import dropRight from 'lodash/dropRight';
import isError from 'lodash/isError';
import pick from 'lodash/pick';

const EVENT_FIELDS = [
  'type',
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'sdk',
  'debug_meta',
] as const;
const TAG_NAMES = ['audioKey', 'os'];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'] as const;

/** `error.stack` starts with the message, and the SDK parses a line such as "at home" as a frame. */
function countMessageFrames(error: unknown): number {
  if (!isError(error)) return 0;
  return getClient()?.getOptions().stackParser(String(error)).length ?? 0;
}

/** Returns a copy of `event` with only the fields that cannot hold text from a record. */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const messageFrameCount = countMessageFrames(error);
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: {
      // The SDK lists frames in reverse order, so those from the message come last.
      frames: dropRight(stacktrace?.frames, messageFrameCount).map((frame) =>
        pick(frame, FRAME_FIELDS),
      ),
    },
  }));
  return { ...pick(event, EVENT_FIELDS), tags: pick(event.tags, TAG_NAMES), exception: { values } };
}
