import Constants from 'expo-constants';

import { ApiError } from '../../api/ApiError';
import { crashReporter } from './crashReporter';

const mockCrashlytics = { getCrashlytics: jest.fn(), recordError: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const getRecordedError = () => mockCrashlytics.recordError.mock.lastCall[1];

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasFirebaseConfig = true;
});

test('a report keeps the stack frames and drops the message', () => {
  crashReporter.recordError(new TypeError('Call the doctor\n  at home:10:30'));

  const { message, stack } = getRecordedError();
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReporter.test.ts');
  expect(stack).not.toMatch(/doctor|at home/);
});

test('an API error is reported by its status and code', () => {
  crashReporter.recordError(
    new ApiError({ status: 422, code: 'validation_failed', detail: 'ana@example.com' }),
  );

  expect(getRecordedError().message).toBe('ApiError 422 validation_failed');
});

test('an uncaught value reaches Crashlytics’ handler without its content', () => {
  const crashlyticsHandler = jest.fn();
  mockCrashlytics.getCrashlytics.mockImplementationOnce(() =>
    ErrorUtils.setGlobalHandler(crashlyticsHandler),
  );
  crashReporter.start();

  ErrorUtils.getGlobalHandler()('Call the doctor', true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('Thrown value of type string'), true);
});

test('without Firebase files, reports are dropped', () => {
  Constants.expoConfig.extra.hasFirebaseConfig = false;

  crashReporter.start();
  crashReporter.recordError(new Error('failure'));

  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
});
