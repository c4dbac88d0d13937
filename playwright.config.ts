import { defineConfig } from '@playwright/test';
import which from 'which';
import { E2E_ENVIRONMENT, PREVIEW_URL } from './e2e/support/environment';

const { API_PORT, MAIL_INBOX_PORT, PREVIEW_PORT, SMTP_PORT } = E2E_ENVIRONMENT;
const PYTHON = '.venv/bin/python -m dev';
const serverOptions = {
  env: E2E_ENVIRONMENT,
  timeout: 300_000,
  stderr: 'ignore',
} as const;

export default defineConfig({
  outputDir: '.dev/playwright',
  reporter: 'list',
  retries: 0,
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Stockholm',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
      args: ['--disable-quic', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      cwd: 'server',
      command: `${PYTHON} prepare --reset --no-all-towns && ${PYTHON} serve ${API_PORT} 2> ../.dev/e2e-api.log`,
      stderr: 'pipe',
      port: Number(API_PORT),
    },
    {
      ...serverOptions,
      cwd: 'server',
      command: `${PYTHON} worker`,
      wait: { stdout: /Worker is starting/ },
    },
    {
      ...serverOptions,
      command: `maildev --silent --ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${MAIL_INBOX_PORT}`,
      port: Number(MAIL_INBOX_PORT),
    },
    {
      ...serverOptions,
      // React's development build reports the warnings that the tests fail on.
      env: { ...E2E_ENVIRONMENT, NODE_ENV: 'development' },
      command:
        'vite build dev/web --mode e2e --logLevel error && vite preview dev/web',
      stderr: 'pipe',
      port: Number(PREVIEW_PORT),
    },
  ],
});
