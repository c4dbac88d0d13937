import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporter } from '../crashReporter';

/** Keeps the error's class and stack trace. Its message can quote user content, so it is removed. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
  }
  event.breadcrumbs = [];
}

/** The native projects start Bugsnag and turn off breadcrumbs and sessions, also only with a key. */
export function createCrashReporter(apiKey: string | null): CrashReporter {
  if (apiKey === null) {
    return { reportError: () => {} };
  }
  Bugsnag.start({ onError: redactEvent });
  return { reportError: error => Bugsnag.notify(error) };
}
