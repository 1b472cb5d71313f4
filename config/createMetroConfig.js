const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "..");

/** Returns the Metro config for `projectRoot`: the repository root, or its dev directory. */
function createMetroConfig(projectRoot) {
  const config = withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [repositoryRoot] },
    {
      input: path.join(repositoryRoot, "src/theme/tailwind.css"),
      configPath: path.join(repositoryRoot, "tailwind.config.ts"),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
  // NativeWind computes this path from the working directory, but compares it with paths relative to
  // projectRoot. Without the correction, the dev entry's phone bundles get no styles.
  const { transformer } = config;
  transformer.cssInterop_outputDirectory = path.relative(
    projectRoot,
    transformer.cssInterop_outputDirectory,
  );
  return config;
}

module.exports = { createMetroConfig };
