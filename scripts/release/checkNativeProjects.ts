import assert from "node:assert/strict";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { LANGUAGES } from "../../src/domain/preferences/preferencesSchema";
import { runCommand } from "./runCommand";

const PREBUILD_INPUT_PATHS = ["app.config.ts", "assets", "config", "package.json"];
const REMOVED_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VIDEO",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
];

function checkAndroidProject(androidDirectory: string): void {
  const manifest = readFileSync(
    path.join(androidDirectory, "app/src/main/AndroidManifest.xml"),
    "utf8",
  );
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(.*)\/>/g),
  ];
  const listPermissions = (isRemoved: boolean): (string | undefined)[] =>
    permissions
      .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name);

  assert.deepEqual(listPermissions(true), REMOVED_PERMISSIONS);
  assert.deepEqual(listPermissions(false), ["INTERNET", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(
    readFileSync(path.join(androidDirectory, "gradle.properties"), "utf8"),
    /^AsyncStorage_db_size_in_MB=512$/m,
  );
}

function checkIosProject(appDirectory: string): void {
  const infoPlist = readFileSync(path.join(appDirectory, "Info.plist"), "utf8");

  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    "NSCameraUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  assert.match(
    readFileSync(path.join(appDirectory, "PrivacyInfo.xcprivacy"), "utf8"),
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
  for (const language of LANGUAGES) {
    const stringsPath = path.join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
    assert(existsSync(stringsPath), `The permission texts for "${language}" are missing`);
  }
}

/** Generates both native projects in a temporary directory, and asserts their permissions and settings. */
export function checkNativeProjects(): void {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "centimin-prebuild-"));
  try {
    for (const inputPath of PREBUILD_INPUT_PATHS) {
      cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
    }
    symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
    runCommand(["expo", "prebuild", "--no-install"], projectDirectory);
    checkAndroidProject(path.join(projectDirectory, "android"));
    checkIosProject(path.join(projectDirectory, "ios/Centimin"));
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  console.log("Native projects: permissions, backup and the database limit are as expected.");
}
