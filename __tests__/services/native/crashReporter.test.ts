import Bugsnag from '@bugsnag/react-native';
import { createCrashReporter } from '../../../src/services/native/crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  notify: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('does not use Bugsnag without a key', () => {
  createCrashReporter(null).reportError(new Error('failure'));
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('reports an error with a key', () => {
  const error = new Error('failure');
  createCrashReporter('key').reportError(error);
  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

it('removes error messages and breadcrumbs from an event', () => {
  createCrashReporter('key');
  const event = {
    errors: [{ errorClass: 'SyntaxError', errorMessage: 'See you at 6' }],
    breadcrumbs: [{ message: 'GET /runs' }],
  };
  Bugsnag.start.mock.lastCall[0].onError(event);
  expect(event).toEqual({
    errors: [{ errorClass: 'SyntaxError', errorMessage: '' }],
    breadcrumbs: [],
  });
});
