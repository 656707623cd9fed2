import { type ErrorEvent, getClient, type StackFrame } from '@sentry/react-native';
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
/** An error's `name` is writable, so it is sent only when it has the form of a class name. */
const ERROR_TYPE_PATTERN = /^\w*Error$/;
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'] as const;

/**
 * `error.stack` starts with the message, and the SDK parses a line of it such as "at home" as a frame.
 * Returns the other frames that have a position, or none when the message cannot be told apart from them.
 */
function scrubFrames(frames: StackFrame[], error: unknown): StackFrame[] {
  const parseStack = getClient()?.getOptions().stackParser;
  if (!parseStack || !isError(error) || !error.stack?.includes(error.message)) return [];

  const header = error.stack.slice(0, error.stack.indexOf(error.message) + error.message.length);
  // The SDK lists frames in reverse order, so those from the message come last.
  return dropRight(frames, parseStack(header).length)
    .filter((frame) => frame.colno !== undefined)
    .map((frame) => pick(frame, FRAME_FIELDS));
}

/** Returns a copy of `event` with only the fields that cannot hold text from a record. */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type: type && ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? [], error) },
  }));
  return { ...pick(event, EVENT_FIELDS), tags: pick(event.tags, TAG_NAMES), exception: { values } };
}
