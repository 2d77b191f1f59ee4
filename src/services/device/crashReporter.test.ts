import * as Sentry from '@sentry/react-native';

import { createRecordingReporter } from '../../../__tests__/support/createRecordingReporter';

const MARKER = 'XYLOPHONE';

function throwTypeError() {
  throw new TypeError(`cannot save ${MARKER}`);
}

// The SDK wraps the global handler on its first start, and Jest's own would rethrow.
beforeAll(() => ErrorUtils.setGlobalHandler(() => undefined));

it('sends nothing without a DSN', async () => {
  const { reporter, envelopes } = createRecordingReporter({ dsn: '' });

  reporter.reportError(new Error('failure'));
  await Sentry.flush();

  expect(envelopes).toEqual([]);
});

it('sends the type of an error and the function that threw it', async () => {
  const { reporter, events } = createRecordingReporter();

  await Promise.resolve().then(throwTypeError).catch(reporter.reportError);
  await Sentry.flush();

  const exception = events[0]!.exception!.values![0]!;
  expect(exception.type).toBe('TypeError');
  expect(exception.stacktrace!.frames!.at(-1)!.function).toBe('throwTypeError');
});

it("sends a library's error code in place of the message", async () => {
  const { reporter, events } = createRecordingReporter();

  reporter.reportError(Object.assign(new Error(MARKER), { code: 'ERR_INTERNAL_SQLITE_ERROR' }));
  await Sentry.flush();

  expect(events[0]!.exception!.values![0]!.value).toBe('ERR_INTERNAL_SQLITE_ERROR');
});

it.each([
  ['an SQL error', new Error(`Failed query: insert into "notes" values (?)\nparams: ${MARKER}`)],
  ['a line like a stack frame', new Error(`params: Meet\n    at ${MARKER} (home.js:12:30)`)],
  ['a line like an address', new Error(`params: Mail\n${MARKER}@https://example.com/a.js:1:2`)],
  ['a replaced message', Object.assign(new Error(`Meet\nat ${MARKER}`), { message: 'failure' })],
  ['a cause', new Error('failure', { cause: new Error(MARKER) })],
  ['a name', Object.assign(new Error('failure'), { name: MARKER })],
  ['a code', Object.assign(new Error('failure'), { code: MARKER })],
  ['a request body', Object.assign(new Error('failure'), { config: { data: MARKER } })],
  ['a thrown string', MARKER],
  ['a thrown object', { [MARKER]: MARKER }],
])('removes user data from %s', async (_source, error) => {
  const { reporter, envelopes } = createRecordingReporter();

  reporter.reportError(error);
  await Sentry.flush();

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toContain(MARKER);
});

it('reports an uncaught error as fatal, without its message', async () => {
  const { events } = createRecordingReporter();

  await ErrorUtils.getGlobalHandler()(new RangeError(MARKER), true);
  await Sentry.flush();

  expect(events).toMatchObject([
    { level: 'fatal', exception: { values: [{ type: 'RangeError' }] } },
  ]);
  expect(JSON.stringify(events)).not.toContain(MARKER);
});

it('removes what other code attaches to an event', async () => {
  const { envelopes } = createRecordingReporter();
  Sentry.addBreadcrumb({ category: 'console', message: MARKER });

  Sentry.captureException(new Error('failure'), {
    user: { email: MARKER },
    extra: { amount: MARKER },
    tags: { weight: MARKER },
    contexts: { device: { name: MARKER } },
  });
  await Sentry.flush();

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toContain(MARKER);
});

it('sends the visited routes as breadcrumbs', async () => {
  const { reporter, events } = createRecordingReporter();
  reporter.recordNavigation('(main)/notes/[id]');

  reporter.reportError(new Error('failure'));
  await Sentry.flush();

  expect(events[0]!.breadcrumbs).toMatchObject([{ message: '(main)/notes/[id]' }]);
});

it("tells Sentry not to record the sender's IP address", async () => {
  const { reporter, events } = createRecordingReporter();

  reporter.reportError(new Error('failure'));
  await Sentry.flush();

  expect(events[0]!.sdk!.settings).toEqual({ infer_ip: 'never' });
});

it('drops an undeliverable event without a retry', async () => {
  const { reporter, events } = createRecordingReporter({ isReachable: false });
  reporter.reportError(new RangeError('first'));
  await Sentry.flush();

  reporter.reportError(new TypeError('second'));
  await Sentry.flush();

  const actual = events.map((event) => event.exception!.values![0]!.type);
  expect(actual).toEqual(['RangeError', 'TypeError']);
});
