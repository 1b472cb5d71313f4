import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

/** Native settings come from the build of the root project; this root serves JavaScript only. */
export default {
  name: "Centimin",
  slug: "centimin",
  version,
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
} satisfies ExpoConfig;
