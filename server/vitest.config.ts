import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    // Each test server holds about 15 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    // Each file has its own server and database, so files can share the loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
