import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./e2e/support/findChromiumPath";

const STATIC_PREVIEW_URL = "http://127.0.0.1:4173";

/** Set PREVIEW_URL to test a running `npm run dev` in place of the static export. */
const previewUrl = process.env.PREVIEW_URL;

const SCREENSHOT_VARIANTS = [
  { name: "design", width: 390, height: 844, colorScheme: "light", locale: "en-GB", textScale: 1 },
  { name: "small", width: 360, height: 640, colorScheme: "dark", locale: "fr-FR", textScale: 1 },
  { name: "large", width: 430, height: 932, colorScheme: "dark", locale: "pt-BR", textScale: 1 },
  {
    name: "large-text",
    width: 360,
    height: 640,
    colorScheme: "light",
    locale: "pt-BR",
    textScale: 1.3,
  },
] as const;

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl ?? STATIC_PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: "serve dist/preview --listen tcp://127.0.0.1:4173 --no-clipboard",
        url: STATIC_PREVIEW_URL,
        env: { NO_UPDATE_CHECK: "1" },
      },
  projects: [
    { name: "flows", testMatch: "e2e/flows/*.flow.ts" },
    { name: "bench", testMatch: "bench/screens.timing.ts" },
    ...SCREENSHOT_VARIANTS.map(({ name, width, height, colorScheme, locale, textScale }) => ({
      name,
      testMatch: "e2e/screenshots/*.screenshots.ts",
      metadata: { textScale },
      use: { viewport: { width, height }, colorScheme, locale, deviceScaleFactor: 2 },
    })),
  ],
});
