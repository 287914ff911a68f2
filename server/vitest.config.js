import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/template-database.js',
    // Each file has its own database and instance, so a worker can import the server only once.
    isolate: false,
    // A file opens up to three pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // These only bound a failing test, so they allow for a heavily loaded machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
