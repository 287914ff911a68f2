import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/template-database.js',
    // Each file has its own database and instance, so a worker can import the server only once.
    isolate: false,
    // A file has up to two pools of 10 connections open, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    // Node.js imports the server itself, which is faster than Vite's transform.
    server: { deps: { external: [/\/server\/(src|dev)\//] } },
    // No test crashes PostgreSQL, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    // graphile-worker prints the errors that the database fault tests cause.
    silent: 'passed-only',
    // These only bound a failing test, so they allow for a heavily loaded machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
