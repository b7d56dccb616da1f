import { createCrashReport, type AppEnvironment, type CrashReport } from './crashReport';
import type { CrashReporter } from './crashReporter';
import { CrashReportQueue, type TextFile } from './CrashReportQueue';

interface QueuedCrashReporterOptions {
  queueFile: TextFile;
  environment: AppEnvironment;
  getCurrentDate: () => Date;
}

/** Queues reports in a file. They are sent at the next launch, never from a failing process. */
export class QueuedCrashReporter implements CrashReporter {
  private readonly queue: CrashReportQueue;

  constructor(private readonly options: QueuedCrashReporterOptions) {
    this.queue = new CrashReportQueue(options.queueFile, options.getCurrentDate);
  }

  reportError(error: unknown): void {
    const { environment, getCurrentDate } = this.options;
    try {
      this.queue.appendReport(createCrashReport(error, environment, getCurrentDate()));
    } catch (queueError) {
      console.error('Appending to the crash report queue failed.', queueError);
    }
  }

  /** Reports stay queued unless `sendReports` resolves to true. Never rejects. */
  async flushQueue(sendReports: (reports: CrashReport[]) => Promise<boolean>): Promise<void> {
    try {
      const reports = this.queue.readReports();
      if (reports.length > 0 && (await sendReports(reports))) this.queue.removeReports(reports);
    } catch (queueError) {
      console.error('Flushing the crash report queue failed.', queueError);
    }
  }
}
