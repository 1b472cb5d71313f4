import type { Config } from "tailwindcss";

import { COLOR_TOKENS } from "./src/theme/colorTokens";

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
      fontSize: {
        display: ["46px", "54px"],
        title: ["30px", "36px"],
        figure: ["24px", "30px"],
        subtitle: ["20px", "26px"],
        heading: ["17px", "22px"],
        body: ["15px", "20px"],
        secondary: ["13px", "18px"],
        caption: ["12px", "16px"],
        input: "16px",
      },
    },
  },
} satisfies Config;
