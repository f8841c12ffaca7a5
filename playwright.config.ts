import {defineConfig} from '@playwright/test';
import {findExecutable} from './scripts/findExecutable';

const PORT = 8091;
const BASE_URL = `http://127.0.0.1:${PORT}`;

const executablePath =
  process.env.CHROMIUM_PATH ??
  findExecutable('chromium') ??
  findExecutable('chromium-browser');
if (!executablePath) {
  throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
}

export default defineConfig({
  testDir: '__tests__/e2e',
  // The tests share one set of emulators, and with it one server clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    baseURL: BASE_URL,
    hasTouch: true,
    locale: 'ko-KR',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Seoul',
    viewport: {width: 390, height: 844},
    launchOptions: {
      executablePath,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
        // A link that a test opens must not leave the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
      ],
    },
  },
  webServer: {
    command: `npx vite build dev/preview && npx vite preview dev/preview --port=${PORT} --strictPort`,
    timeout: 180_000,
    url: BASE_URL,
  },
});
