import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { COLOR_TOKENS } from "../../theme/colorTokens";

const { surface, border, accent, text } = COLOR_TOKENS.dark;

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" strokeLinecap="round">
      <Rect x={0.5} y={0.5} width={95} height={95} rx={22} fill={surface} stroke={border} />
      <Path d="M65.7 35.3A25 25 0 1 0 65.7 70.7" fill="none" stroke={accent} strokeWidth={9} />
      <Path d="M41 15h14" stroke={accent} strokeWidth={7} />
      <Path d="M48 53h25" stroke={text} strokeWidth={5.5} />
      <Circle cx={48} cy={53} r={6} fill={text} />
    </Svg>
  );
}
