const esmPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "lucide-react-native",
  "make-plural",
  "nativewind",
  "standard-navigation",
  "uuid",
];

const commonOptions = {
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join("|")}))`],
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,dev}/**/*.test.tsx"],
    // Real timers would let lists, tabs and toasts update outside act().
    // Gesture Handler needs the real setImmediate to update its callbacks.
    fakeTimers: { enableGlobally: true, doNotFake: ["setImmediate"] },
    transform: { "\\.mjs$": "babel-jest" },
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setupLibraryMocks.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: "logic",
      testMatch: ["<rootDir>/{src,dev}/**/*.test.ts"],
      transform: {
        "\\.(ts|m?js)$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
      },
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
