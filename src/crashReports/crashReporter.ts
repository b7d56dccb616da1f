export interface CrashReporter {
  /** Records an anonymous report of `error` before it returns. Never throws. */
  reportError(error: unknown): void;
}
