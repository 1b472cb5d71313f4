import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import { runCommand } from "./runCommand";

interface AutolinkingResult {
  modules: { packageName: string }[];
  configuration: { buildFromSource: string[] };
}

const LOCAL_MODULE_NAMES = {
  apple: ["backup-exclusion", "monotonic-clock", "store-billing"],
  android: ["monotonic-clock", "store-billing"],
};

const PATCHED_FILE_PATHS = [
  "node_modules/expo-image-picker/ios/MediaHandler.swift",
  "node_modules/expo-image-picker/android/src/main/java/expo/modules/imagepicker/MediaHandler.kt",
];

/** Asserts that the local modules are linked, and that the picker is built from its patched source. */
export function checkAutolinking(): void {
  for (const [platform, moduleNames] of Object.entries(LOCAL_MODULE_NAMES)) {
    const { modules, configuration }: AutolinkingResult = JSON.parse(
      runCommand(["expo-modules-autolinking", "resolve", "--platform", platform, "--json"]),
    );
    const linkedNames = modules.map(({ packageName }) => packageName);
    for (const moduleName of [...moduleNames, "expo-image-picker"]) {
      assert(linkedNames.includes(moduleName), `${moduleName} is not linked on ${platform}`);
    }
    assert.deepEqual(configuration.buildFromSource, ["expo-image-picker"]);
  }
  for (const filePath of PATCHED_FILE_PATHS) {
    assert(readFileSync(filePath, "utf8").includes("// Centimin:"), `${filePath} is not patched`);
  }
  console.log("Autolinking: the local modules and the patched picker are linked.");
}
