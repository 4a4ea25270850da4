// Each Playwright worker has a stack of its own: a preview, an API, Redis and a database.
import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const PORTS_PER_STACK = 3;
const portBase = Number(process.env.E2E_PORT_BASE ?? 8700);

export const WORKER_COUNT = Number(
  process.env.E2E_WORKER_COUNT ?? Math.min(2, availableParallelism()),
);
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', String(portBase));

export interface Stack {
  previewPort: number;
  apiPort: number;
  redisPort: number;
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
}

export function getStack(workerIndex: number): Stack {
  const previewPort = portBase + workerIndex * PORTS_PER_STACK;
  const apiPort = previewPort + 1;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  databaseUrl.pathname = `/esquina_e2e_${previewPort}`;
  return {
    previewPort,
    apiPort,
    redisPort: previewPort + 2,
    previewUrl: `http://127.0.0.1:${previewPort}`,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    databaseUrl: databaseUrl.href,
  };
}

/** Returns the output of `sql`: one line per row, with `|` between columns. */
export function queryDatabase(stack: Stack, sql: string): string {
  const options = ['--no-psqlrc', '--no-align', '--tuples-only', '--command', sql];
  return execFileSync('psql', [...options, stack.databaseUrl], { encoding: 'utf8' }).trim();
}

/** Deletes every account with its data, the rate limit counters, and recorded mails and pushes. */
export function clearStack(stack: Stack): void {
  queryDatabase(stack, 'DELETE FROM reports; DELETE FROM ride_requests; DELETE FROM users');
  const script = "for _, key in ipairs(redis.call('KEYS', ARGV[1])) do redis.call('DEL', key) end";
  for (const keyPattern of ['LIMITS*', 'dev:*']) {
    execFileSync('redis-cli', ['-p', String(stack.redisPort), 'EVAL', script, '0', keyPattern]);
  }
}
