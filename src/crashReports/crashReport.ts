export interface AppEnvironment {
  appVersion: string;
  /** `ios` or `android`. */
  platform: string;
}

export interface CrashReport extends AppEnvironment {
  /** `YYYY-MM-DD`, in UTC. */
  date: string;
  errorType: string;
  /** `functionName:line:column`, innermost first. */
  stackFrames: string[];
}

const MAX_STACK_FRAME_COUNT = 30;
const UNKNOWN_ERROR_TYPE = 'UnknownError';
const STANDARD_ERROR_TYPES = [TypeError, RangeError, ReferenceError, SyntaxError, URIError, Error];
/** Matches `at name (location:line:column)` and `at location:line:column`, as Hermes prints them. */
const STACK_FRAME_PATTERN = /^\s+at (?:([\w$.<>]+) \()?.*:(\d+):(\d+)\)?$/;

/**
 * Builds a report from an allowlist of fields. The message is omitted because it can contain a
 * profile's name or id, and file paths because on iOS they contain an installation's UUID.
 */
export function createCrashReport(
  error: unknown,
  environment: AppEnvironment,
  now: Date,
): CrashReport {
  return {
    appVersion: environment.appVersion,
    platform: environment.platform,
    date: now.toISOString().slice(0, 'YYYY-MM-DD'.length),
    errorType:
      STANDARD_ERROR_TYPES.find((type) => error instanceof type)?.name ?? UNKNOWN_ERROR_TYPE,
    stackFrames: error instanceof Error ? extractStackFrames(error) : [],
  };
}

function extractStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, and a line of the message can resemble a frame.
  const lines = stack.replace(message, '').split('\n');
  return lines.flatMap(parseStackFrame).slice(0, MAX_STACK_FRAME_COUNT);
}

function parseStackFrame(stackLine: string): string[] {
  const match = STACK_FRAME_PATTERN.exec(stackLine);
  if (match === null) return [];
  const [, functionName = 'anonymous', line, column] = match;
  return [`${functionName}:${line}:${column}`];
}
