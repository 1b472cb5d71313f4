import { execFileSync } from "node:child_process";

/** Runs an installed package's command without network access, and returns its standard output. */
export function runCommand(commandArguments: string[], workingDirectory = "."): string {
  return execFileSync("npx", ["--no", "--", ...commandArguments], {
    cwd: workingDirectory,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
}
