const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "..");

/** Returns the Metro config for `projectRoot`: the repository root, or its dev directory. */
function createMetroConfig(projectRoot) {
  return withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [repositoryRoot] },
    {
      input: path.join(repositoryRoot, "src/theme/tailwind.css"),
      configPath: path.join(repositoryRoot, "tailwind.config.ts"),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
}

module.exports = { createMetroConfig };
