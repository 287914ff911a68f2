import { expect, it } from 'vitest';
import { redirectConsoleErrors } from '../../src/common/job-logger.js';
import { createRecordingLogger } from '../support/loggers.js';

it.each(['error', 'trace'])('logs console.%s as JSON without its text', (methodName) => {
  const fakeConsole = {};
  const { logger, logEntries } = createRecordingLogger('info');
  redirectConsoleErrors(logger, fakeConsole);

  fakeConsole[methodName]('row value', Object.assign(new Error('row value'), { code: '57P01' }));

  expect(logEntries).toMatchObject([{ error: { code: '57P01' } }]);
  expect(JSON.stringify(logEntries)).not.toContain('row value');
});
