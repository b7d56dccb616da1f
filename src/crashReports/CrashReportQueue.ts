import type { CrashReport } from './crashReport';

export const MAX_QUEUE_LENGTH = 20;
export const MAX_REPORT_AGE_DAYS = 30;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Synchronous, because the process ends as soon as a fatal error's handler returns. */
export interface TextFile {
  /** Returns null if the file does not exist. */
  readText(): string | null;
  writeText(text: string): void;
}

/** A JSON file of the most recent reports. Older reports and corrupt content are dropped. */
export class CrashReportQueue {
  constructor(
    private readonly file: TextFile,
    private readonly getCurrentDate: () => Date,
  ) {}

  readReports(): CrashReport[] {
    const oldestTime = this.getCurrentDate().getTime() - MAX_REPORT_AGE_DAYS * MILLISECONDS_PER_DAY;
    return this.parseFile().filter(({ date }) => Date.parse(date) >= oldestTime);
  }

  appendReport(report: CrashReport): void {
    this.writeReports([...this.readReports(), report].slice(-MAX_QUEUE_LENGTH));
  }

  /** Removes one queued copy of each of `reports`; reports appended since they were read stay. */
  removeReports(reports: readonly CrashReport[]): void {
    const remaining = this.readReports();
    for (const report of reports) {
      const index = remaining.findIndex(
        (queued) => JSON.stringify(queued) === JSON.stringify(report),
      );
      if (index !== -1) remaining.splice(index, 1);
    }
    this.writeReports(remaining);
  }

  private writeReports(reports: readonly CrashReport[]): void {
    this.file.writeText(JSON.stringify(reports));
  }

  private parseFile(): CrashReport[] {
    try {
      const content: unknown = JSON.parse(this.file.readText() ?? '[]');
      return Array.isArray(content) ? content.filter(isCrashReport) : [];
    } catch {
      return [];
    }
  }
}

function isCrashReport(value: unknown): value is CrashReport {
  return typeof value === 'object' && value !== null && 'date' in value && 'stackFrames' in value;
}
