import { expect, it } from 'vitest';
import { redirectConsoleErrors } from '../../src/common/job-logger.js';
import { createLogger } from '../../src/logger.js';

it.each(['error', 'trace'])('logs console.%s as JSON without its text', (methodName) => {
  const lines = [];
  const fakeConsole = {};
  const logger = createLogger({ logLevel: 'info' }, { write: (line) => lines.push(line) });
  redirectConsoleErrors(logger, fakeConsole);

  fakeConsole[methodName]('row value', Object.assign(new Error('row value'), { code: '57P01' }));

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ error: { code: '57P01' } }]);
  expect(lines[0]).not.toContain('row value');
});
