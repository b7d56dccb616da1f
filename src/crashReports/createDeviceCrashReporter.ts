import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { APP_VERSION } from '../appVersion';
import type { CrashReporter } from './crashReporter';
import type { TextFile } from './CrashReportQueue';
import { parseEndpointUrl, postCrashReports } from './postCrashReports';
import { QueuedCrashReporter } from './QueuedCrashReporter';

const QUEUE_FILE_NAME = 'crash-reports.json';

/** Also starts sending the reports of earlier launches, if the build has an endpoint. */
export function createDeviceCrashReporter(): CrashReporter {
  const reporter = new QueuedCrashReporter({
    queueFile: openQueueFile(),
    environment: { appVersion: APP_VERSION, platform: Platform.OS },
    getCurrentDate: () => new Date(),
  });
  const endpointUrl = parseEndpointUrl(process.env.EXPO_PUBLIC_CRASH_REPORT_URL);
  if (endpointUrl !== null) {
    void reporter.flushQueue((reports) => postCrashReports(endpointUrl, reports));
  }
  return reporter;
}

function openQueueFile(): TextFile {
  // Neither platform backs up the cache directory.
  const file = new File(Paths.cache, QUEUE_FILE_NAME);
  return {
    readText: () => (file.exists ? file.textSync() : null),
    writeText: (text) => file.write(text),
  };
}
