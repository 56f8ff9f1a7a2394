const { defineConfig } = require('@playwright/test');
const { availableParallelism } = require('node:os');
const which = require('which');
const { BACKEND_PORTS, LOOPBACK_HOST } = require('./dev/backend/settings');

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const STARTUP_TIMEOUT_MS = 5 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 30 * 1000;
const AUDIT_TIMEOUT_MS = 4 * 60 * 1000;
const SERVE_COMMAND = `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`;

const executablePath = ['chromium', 'chromium-browser']
  .map((name) => which.sync(name, { nothrow: true }))
  .find(Boolean);
if (!executablePath) throw new Error('Neither "chromium" nor "chromium-browser" was found on PATH');

const previewServer = {
  // SKIP_PREVIEW_BUILD=1 serves the previous build.
  command: process.env.SKIP_PREVIEW_BUILD
    ? SERVE_COMMAND
    : `npm run build:preview && ${SERVE_COMMAND}`,
  port: PORT,
  timeout: STARTUP_TIMEOUT_MS,
};
const backendServer = {
  command: 'node -r esbuild-register scripts/runWithBackend.js --quiet',
  url: `http://${LOOPBACK_HOST}:${BACKEND_PORTS.inbox}/ready`,
  reuseExistingServer: true,
  timeout: STARTUP_TIMEOUT_MS,
  // The default, SIGKILL, would leave the Firestore emulator running in its own process group.
  gracefulShutdown: { signal: 'SIGTERM', timeout: SHUTDOWN_TIMEOUT_MS },
};

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // The tests mostly wait, but they share one functions emulator.
  workers: availableParallelism() >= 4 ? 4 : 2,
  // The Firestore emulator can lose a listener's update: see docs/server.md.
  retries: process.env.CI ? 1 : 0,
  timeout: 60000,
  expect: { timeout: 10000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', grepInvert: /@audit/ },
    {
      name: 'accessibility',
      testDir: 'tests',
      testMatch: '{screenshots,accessibility}/*.spec.js',
      grep: /@audit/,
      timeout: AUDIT_TIMEOUT_MS,
      // Without fades, no text is captured half transparent.
      use: { colorScheme: 'dark', contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'route-coverage',
      testDir: 'tests/accessibility',
      testMatch: 'routeCoverage.spec.js',
      dependencies: ['accessibility'],
    },
    { name: 'benchmark', testDir: 'tests/benchmark', timeout: 10 * 60 * 1000 },
  ],
  webServer: process.env.SKIP_BACKEND ? [previewServer] : [previewServer, backendServer],
});
