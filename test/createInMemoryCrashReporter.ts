import { createCrashReport, type CrashReport } from '../src/crashReports/crashReport';
import type { CrashReporter } from '../src/crashReports/crashReporter';

export interface InMemoryCrashReporter extends CrashReporter {
  readonly reports: readonly CrashReport[];
}

export function createInMemoryCrashReporter(): InMemoryCrashReporter {
  const reports: CrashReport[] = [];
  return {
    reports,
    reportError(error) {
      const environment = { appVersion: 'development', platform: 'unknown' };
      reports.push(createCrashReport(error, environment, new Date()));
    },
  };
}
