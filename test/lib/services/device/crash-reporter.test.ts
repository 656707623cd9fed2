/** These tests run the real Sentry SDK and its own transport. Only `fetch` is replaced. */
import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from '@/lib/services/device/crash-reporter';
import { createStudent } from '@/test/support/factories';

// The SDK starts a 5-second interval when it is imported, which would keep Jest's worker from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const DSN = 'https://key@sentry.invalid/1';

// The last three lines have the shapes of stack frames.
const NOTES = `Stutters when tired
at home Stutters less
    at Stutters (clinic.js:10:30)
Stutters@https://school.invalid/iep.js:1:2`;
const STUDENT = createStudent({ name: 'Marisol', notes: NOTES });
const STUDENT_TEXT = /Marisol|Stutters|clinic|school/;

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

let globalHandler = async (_error: unknown, _isFatal: boolean) => {};
globalThis.ErrorUtils = {
  getGlobalHandler: () => globalHandler,
  setGlobalHandler: (handler) => (globalHandler = handler),
};

const crashReporter = startCrashReporter(DSN);

function createStudentError() {
  return new TypeError(`Cannot save ${STUDENT.name}: ${STUDENT.notes}`);
}

async function readRequestBody(): Promise<string> {
  await Sentry.flush();
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return fetchMock.mock.calls[0][1].body;
}

/** An envelope is a header line, and then a header line and a payload line for each item. */
async function readSentEvent() {
  return JSON.parse((await readRequestBody()).split('\n')[2]);
}

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

afterAll(() => Sentry.close());

describe("sends neither a student's name nor notes", () => {
  it.each([
    ['the message of an error', createStudentError()],
    ['the cause of an error', new Error('Write failed.', { cause: createStudentError() })],
    ['a property of an error', Object.assign(new Error('Write failed.'), { student: STUDENT })],
    ['the name of an error', Object.assign(new Error('Write failed.'), STUDENT)],
    ['a thrown string', `${STUDENT.name}: ${STUDENT.notes}`],
    ['a thrown record', STUDENT],
    ['an error inside a thrown object', { error: createStudentError() }],
  ])('from %s', async (_description, error) => {
    crashReporter.reportError(error);

    expect(await readRequestBody()).not.toMatch(STUDENT_TEXT);
  });

  it('from an unhandled error', async () => {
    await globalHandler(createStudentError(), true);

    expect(await readRequestBody()).not.toMatch(STUDENT_TEXT);
  });

  it('from a render error whose stack the SDK builds from its message', async () => {
    const error = Object.assign(new Error('Marisol@/school.js:1:2'), {
      stack: undefined,
      componentStack: '\n    at App (index.bundle:1:2)',
    });
    await globalHandler(error, true);

    expect(await readRequestBody()).not.toMatch(STUDENT_TEXT);
  });

  it('from a stack that holds an earlier, longer message', async () => {
    const { stack } = new Error('Write failed.\nMarisol missed 3/4');
    crashReporter.reportError(Object.assign(new Error('Write failed.'), { stack }));

    expect(await readRequestBody()).not.toMatch(STUDENT_TEXT);
  });

  it('from an earlier breadcrumb', async () => {
    Sentry.addBreadcrumb({ category: 'console', message: STUDENT.name });
    crashReporter.reportError(new Error());

    expect(await readRequestBody()).not.toMatch(STUDENT_TEXT);
  });
});

it('sends the type of an error', async () => {
  crashReporter.reportError(createStudentError());

  expect((await readSentEvent()).exception.values).toMatchObject([{ type: 'TypeError' }]);
});

it('sends the stack down to the function that created the error', async () => {
  crashReporter.reportError(createStudentError());

  const [{ stacktrace }] = (await readSentEvent()).exception.values;
  expect(stacktrace.frames.at(-1).function).toBe('createStudentError');
});

it('sends an unhandled error as fatal', async () => {
  await globalHandler(createStudentError(), true);

  expect((await readSentEvent()).level).toBe('fatal');
});

it('sends the audioKey of a playback failure', async () => {
  crashReporter.reportPlaybackFailure('touch-the-dog');

  expect(await readSentEvent()).toMatchObject({
    exception: { values: [{ type: 'PlaybackError' }] },
    tags: { audioKey: 'touch-the-dog' },
  });
});

it('drops a report when Sentry is unreachable', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  crashReporter.reportPlaybackFailure('dropped-clip');
  await Sentry.flush();
  fetchMock.mockClear();

  crashReporter.reportPlaybackFailure('later-clip');

  expect(await readRequestBody()).not.toContain('dropped-clip');
});

it('sends nothing without a DSN', async () => {
  startCrashReporter(undefined).reportError(new Error());
  await Sentry.flush();

  expect(fetchMock).not.toHaveBeenCalled();
});
