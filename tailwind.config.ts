import type { Config } from "tailwindcss";

import { COLOR_TOKENS } from "./src/theme/colorTokens";
import { TEXT_SIZES } from "./src/theme/textSizes";

const colors = Object.fromEntries(
  Object.keys(COLOR_TOKENS.light).map((token) => [token, `var(--${token})`]),
);

export default {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}", "!./src/**/*.test.*"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors,
      borderRadius: { card: "16px", button: "14px", input: "12px" },
      fontFamily: {
        regular: "Inter_400Regular",
        medium: "Inter_500Medium",
        semibold: "Inter_600SemiBold",
        bold: "Inter_700Bold",
      },
      fontSize: TEXT_SIZES,
    },
  },
} satisfies Config;
