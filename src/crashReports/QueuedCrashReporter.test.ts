import type { CrashReport } from './crashReport';
import { MAX_QUEUE_LENGTH, MAX_REPORT_AGE_DAYS } from './CrashReportQueue';
import { QueuedCrashReporter } from './QueuedCrashReporter';

function createFixture(initialText: string | null = null) {
  let text = initialText;
  const currentDate = new Date('2027-01-10T12:00:00.000Z');
  const queueFile = {
    readText: () => text,
    writeText: jest.fn((newText: string) => void (text = newText)),
  };
  const reporter = new QueuedCrashReporter({
    queueFile,
    environment: { appVersion: '1.0.0', platform: 'android' },
    getCurrentDate: () => currentDate,
  });
  const getQueuedTypes = (): string[] =>
    JSON.parse(text ?? '[]').map((report: CrashReport) => report.errorType);
  return { reporter, queueFile, currentDate, getQueuedTypes };
}

afterEach(() => jest.restoreAllMocks());

it('writes the report before reportError returns', () => {
  const { reporter, getQueuedTypes } = createFixture();
  reporter.reportError(new TypeError());
  expect(getQueuedTypes()).toEqual(['TypeError']);
});

it('drops the oldest report when the queue is full', () => {
  const { reporter, getQueuedTypes } = createFixture();
  reporter.reportError(new TypeError());
  for (let index = 0; index < MAX_QUEUE_LENGTH; index += 1) reporter.reportError(new Error());
  expect(getQueuedTypes()).toEqual(Array(MAX_QUEUE_LENGTH).fill('Error'));
});

it('does not send a report older than the maximum age', async () => {
  const { reporter, currentDate } = createFixture();
  const sendReports = jest.fn();
  reporter.reportError(new Error());
  currentDate.setDate(currentDate.getDate() + MAX_REPORT_AGE_DAYS + 1);
  await reporter.flushQueue(sendReports);
  expect(sendReports).not.toHaveBeenCalled();
});

it.each(['', '[{"date":', '{}', 'null', '[null, 4, {}]'])(
  'discards the corrupt file %j',
  (text) => {
    const { reporter, getQueuedTypes } = createFixture(text);
    reporter.reportError(new Error());
    expect(getQueuedTypes()).toEqual(['Error']);
  },
);

it('does not throw when the file cannot be written', () => {
  const { reporter, queueFile } = createFixture();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  queueFile.writeText.mockImplementation(() => {
    throw new Error('No space left on device.');
  });
  expect(() => reporter.reportError(new Error())).not.toThrow();
});

it('removes the reports that were sent', async () => {
  const { reporter, getQueuedTypes } = createFixture();
  reporter.reportError(new Error());
  await reporter.flushQueue(async () => true);
  expect(getQueuedTypes()).toEqual([]);
});

it('keeps the reports that were not sent', async () => {
  const { reporter, getQueuedTypes } = createFixture();
  reporter.reportError(new Error());
  await reporter.flushQueue(async () => false);
  expect(getQueuedTypes()).toEqual(['Error']);
});

it('keeps a report queued during the request', async () => {
  const { reporter, getQueuedTypes } = createFixture();
  reporter.reportError(new Error());
  await reporter.flushQueue(async () => {
    reporter.reportError(new RangeError());
    return true;
  });
  expect(getQueuedTypes()).toEqual(['RangeError']);
});
