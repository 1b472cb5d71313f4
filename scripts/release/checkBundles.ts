import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runCommand } from "./runCommand";

const OUTPUT_DIRECTORY = "dist/release";
const MAX_BUNDLE_MEGABYTES = 6.5;
const PLATFORMS = ["ios", "android"] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Builds both Hermes bundles, and asserts their size and that they hold nothing from dev/. */
export function checkBundles(): void {
  runCommand(["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY]);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, "metadata.json"));

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const megabytes = statSync(bundlePath).size / 1_000_000;

    assert.equal(path.extname(bundlePath), ".hbc");
    assert(
      sources.includes("/src/App.tsx"),
      `The ${platform} source map does not list /src/App.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => source.startsWith("/dev/")),
      [],
    );
    assert(
      megabytes <= MAX_BUNDLE_MEGABYTES,
      `The ${platform} bundle must be at most ${MAX_BUNDLE_MEGABYTES} MB, received ${megabytes}`,
    );
    console.log(`Bundle for ${platform}: ${megabytes.toFixed(2)} MB, with nothing from dev/.`);
  }
}
