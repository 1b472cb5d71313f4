import type TimerIcon from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";

import type { ColorToken } from "../../theme/colorTokens";
import { useColorTokens } from "../../theme/ThemeScope";

/** The default export of any `lucide-react-native/icons/<name>` module. */
export type IconComponent = typeof TimerIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: ColorToken;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, tone = "text", isFilled }: IconProps): ReactElement {
  const color = useColorTokens()[tone];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      fill={isFilled ? color : "none"}
      style={{ flexShrink: 0 }}
    />
  );
}
