// Runs a production build of the preview against the real server. E2E_PORT_BASE moves the ports,
// the database names and the output directory, so that several runs can share a machine.
import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/browser';
import { getStack, OUTPUT_DIRECTORY, ROOT_DIRECTORY, WORKER_COUNT } from './support/stack';

const viteArguments = `packages/mobile/dev --outDir "${OUTPUT_DIRECTORY}/preview"`;
const buildCommand = `vite build ${viteArguments} --emptyOutDir --logLevel error`;
const previewCommand = `vite preview ${viteArguments} --logLevel silent`;

function listWebServers(workerIndex: number) {
  const stack = getStack(workerIndex);
  const options = {
    cwd: ROOT_DIRECTORY,
    timeout: 180_000,
    env: {
      API_PORT: String(stack.apiPort),
      PREVIEW_PORT: String(stack.previewPort),
      REDIS_PORT: String(stack.redisPort),
      DATABASE_URL: stack.databaseUrl,
      UVICORN_RELOAD: 'false',
      UVICORN_LOG_LEVEL: 'warning',
    },
  };
  return [
    {
      ...options,
      name: 'server',
      command: 'scripts/dev.sh redis api worker --reset --no-seed',
      url: `${stack.apiUrl}/dev/mails`,
    },
    {
      ...options,
      name: 'preview',
      // Servers start in order, so the later stacks serve the first one's build.
      command: workerIndex === 0 ? `${buildCommand} && ${previewCommand}` : previewCommand,
      url: stack.previewUrl,
    },
  ];
}

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/artifacts`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: WORKER_COUNT,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
  webServer: Array.from({ length: WORKER_COUNT }, (_, index) => listWebServers(index)).flat(),
});
