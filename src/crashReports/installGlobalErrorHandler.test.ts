import { createInMemoryCrashReporter } from '../../test/createInMemoryCrashReporter';
import { installGlobalErrorHandler } from './installGlobalErrorHandler';

it('reports an uncaught error before the previous handler ends the process', () => {
  const reporter = createInMemoryCrashReporter();
  const reportCounts: number[] = [];
  ErrorUtils.setGlobalHandler(() => reportCounts.push(reporter.reports.length));
  installGlobalErrorHandler(reporter);
  ErrorUtils.getGlobalHandler()(new Error(), true);
  expect(reportCounts).toEqual([1]);
});
