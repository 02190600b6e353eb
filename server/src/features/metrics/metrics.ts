import { sql } from 'kysely';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../../database/connection.js';
import type { DevicePlatform } from '../../http/generated/types.gen.js';
import type { PushAttempt } from '../push/attempts.js';

const IS_WAITING = sql`run_at <= now() and locked_at is null and attempts < max_attempts`;

const QUEUE_GAUGES = [
  {
    name: 'farwatch_queue_age_seconds',
    help: 'Time that the oldest due job has waited for a worker',
    aggregate: sql`extract(epoch from now() - min(run_at) filter (where ${IS_WAITING}))`,
  },
  {
    name: 'farwatch_queue_waiting_jobs',
    help: 'Due jobs that no worker has started',
    aggregate: sql`count(*) filter (where ${IS_WAITING})`,
  },
  {
    name: 'farwatch_queue_failed_jobs',
    help: 'Jobs whose latest attempt threw an error',
    aggregate: sql`count(last_error)`,
  },
];

export function createMetrics(database: Database) {
  const registry = new Registry();
  const pushLatency = new Histogram({
    name: 'farwatch_push_latency_seconds',
    help: 'Time from publishing a revision until the provider accepts its push',
    labelNames: ['platform'],
    buckets: [0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 300, 900],
    registers: [registry],
  });
  const pushAttempts = new Counter({
    name: 'farwatch_push_attempts_total',
    help: 'Push attempts by result',
    labelNames: ['platform', 'status'],
    registers: [registry],
  });

  for (const { name, help, aggregate } of QUEUE_GAUGES) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        const { rows } = await sql<{ value: number | null }>`
          select (${aggregate})::float as value from graphile_worker.jobs`.execute(database);
        this.set(rows[0]?.value ?? 0);
      },
    });
  }

  return {
    registry,
    recordPushAttempts(platform: DevicePlatform, attempts: PushAttempt[], publishedAt: string) {
      const publishedTime = Date.parse(publishedAt);
      for (const { result } of attempts) {
        pushAttempts.inc({ platform, status: result.status });
        if (result.status !== 'sent') continue;
        pushLatency.observe({ platform }, (result.sentAt.getTime() - publishedTime) / 1000);
      }
    },
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
