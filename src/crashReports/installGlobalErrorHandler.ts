import type { CrashReporter } from './crashReporter';

/** Reports every uncaught error, then passes it to React Native's own handler. */
export function installGlobalErrorHandler(reporter: CrashReporter): void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reporter.reportError(error);
    previousHandler(error, isFatal);
  });
}
