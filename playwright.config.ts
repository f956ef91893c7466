import { defineConfig } from "@playwright/test";
import which from "which";

const API_PORT = "8100";
const PREVIEW_PORT = "5273";
const REDIS_PORT = 6479;
const API_BASE_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const VITE_OPTIONS = `-c dev/preview/vite.config.mts --outDir "${__dirname}/build/preview" --logLevel error`;
const START_TIMEOUT_MS = 300_000;

// The workers read it, to fetch real packs and to open the console.
process.env.E2E_API_BASE_URL = API_BASE_URL;

export default defineConfig({
  outputDir: "build/test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    },
  },
  projects: [
    { name: "e2e", testDir: "__tests__/e2e" },
    {
      name: "screenshots",
      testDir: "__tests__/screenshots",
      testMatch: "*.scenes.ts",
    },
  ],
  webServer: [
    {
      command: `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save ""`,
      port: REDIS_PORT,
    },
    {
      command: ".venv/bin/python -m dev",
      cwd: "server",
      env: {
        DATABASE_URL:
          process.env.E2E_DATABASE_URL ?? "postgresql:///wakelore_e2e",
        PORT: API_PORT,
        PUBLIC_URL: API_BASE_URL,
        REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}/0`,
      },
      url: `${API_BASE_URL}/health`,
      stderr: "ignore",
      timeout: START_TIMEOUT_MS,
    },
    {
      command: `vite build ${VITE_OPTIONS} --emptyOutDir && vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
      env: { VITE_API_BASE_URL: API_BASE_URL },
      url: PREVIEW_URL,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
