import { vars } from "nativewind";
import { createContext, type ReactElement, useContext } from "react";
import { View, type ViewProps } from "react-native";

import { COLOR_TOKENS, type ColorScheme, type ColorTokens } from "./colorTokens";

function createColorVariables(colors: ColorTokens): Record<string, string> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLOR_TOKENS.light),
  dark: createColorVariables(COLOR_TOKENS.dark),
};

const ColorSchemeContext = createContext<ColorScheme>("light");

/** Takes no `style`: a new style object makes NativeWind restyle every descendant on a phone. */
interface ThemeScopeProps extends Omit<ViewProps, "style"> {
  colorScheme: ColorScheme;
}

/** A view whose descendants take their color classes and `useColorTokens` from `colorScheme`. */
export function ThemeScope({ colorScheme, ...viewProps }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={COLOR_VARIABLES[colorScheme]} {...viewProps} />
    </ColorSchemeContext>
  );
}

export function useScopedColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the colors for what cannot take a class name: icons, SVG and animated views. */
export function useColorTokens(): ColorTokens {
  return COLOR_TOKENS[useScopedColorScheme()];
}
