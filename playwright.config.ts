import { defineConfig } from "@playwright/test";
import { sync as findExecutable } from "which";

const PORT = 8199;
const PREVIEW_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  forbidOnly: true,
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`,
    url: PREVIEW_URL,
  },
  use: {
    baseURL: PREVIEW_URL,
    timezoneId: "America/New_York",
    locale: "en-GB",
    viewport: { width: 1280, height: 920 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable("chromium"),
    },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e", fullyParallel: true },
    {
      name: "screenshots",
      testDir: "scripts",
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "bench", workers: 1, timeout: 600_000 },
  ],
});
