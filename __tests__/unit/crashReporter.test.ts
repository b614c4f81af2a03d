import { crashReporter, installGlobalErrorHandlers } from '../../src/services/crashReporter';
import NativeCrashlytics from '../../src/specs/NativeCrashlytics';

jest.mock('../../src/specs/NativeCrashlytics', () => ({ recordError: jest.fn() }));

function buildHermesError(message) {
  const stack = [
    `TypeError: ${message}`,
    '    at placeBid (address at index.android.bundle:1:52044)',
    '    at apply (native)',
    '    at anonymous (address at index.android.bundle:1:918)',
  ].join('\n');
  return Object.assign(new TypeError(message), { stack, code: 'permission-denied' });
}

/** Returns the handlers that the runtime would call, and its previous global handler. */
function installHandlers() {
  const handlers = { handleByDefault: jest.fn() };
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handlers.handleByDefault,
    setGlobalHandler: handler => (handlers.handleError = handler),
  };
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: ({ onUnhandled }) => (handlers.handleRejection = onUnhandled),
  };
  installGlobalErrorHandlers();
  return handlers;
}

afterEach(() => jest.clearAllMocks());

test("records an error's name, operation, code and frames", () => {
  crashReporter.recordError(buildHermesError('denied'), 'placeBid');

  expect(NativeCrashlytics.recordError).toHaveBeenCalledWith(
    'TypeError',
    'operation=placeBid, code=permission-denied',
    ['placeBid@1:52044', 'anonymous@1:918'],
  );
});

test.each([
  ['a message', buildHermesError('cannot read Neha Kapoor.csv')],
  ['a message line that resembles a frame', buildHermesError('row\n    at Neha (list:1:2)')],
  ['a thrown string', 'Neha Kapoor'],
  ['a thrown object', { name: 'Neha Kapoor' }],
])('leaves out personal data in %s', (_description, error) => {
  crashReporter.recordError(error, 'importLots');

  expect(JSON.stringify(NativeCrashlytics.recordError.mock.lastCall)).not.toContain('Neha');
});

test.each([
  ['uncaughtError', (handlers, error) => handlers.handleError(error, true)],
  ['unhandledRejection', (handlers, error) => handlers.handleRejection(1, error)],
])('records an %s', (operation, raiseError) => {
  raiseError(installHandlers(), buildHermesError('denied'));

  const [, reason] = NativeCrashlytics.recordError.mock.lastCall;
  expect(reason).toContain(`operation=${operation}`);
});

test("passes a fatal error to React Native's handler without its message", () => {
  const { handleError, handleByDefault } = installHandlers();

  handleError(buildHermesError('Neha Kapoor'), true);

  const [{ message, stack }, isFatal] = handleByDefault.mock.lastCall;
  expect(message + stack).not.toContain('Neha');
  expect(isFatal).toBe(true);
});
