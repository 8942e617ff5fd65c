import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { bowlMark } from "@/constants/bowl-mark";
import { palette } from "@/constants/theme";

/** The bowl mark, as decoration. */
export function BowlIcon(): ReactElement {
  return (
    <Svg width={88} height={88} viewBox={bowlMark.viewBox} aria-hidden>
      <Path d={bowlMark.bodyPath} fill={palette.bowl} />
      {bowlMark.waves.map(({ path, opacity }) => (
        <Path
          key={path}
          d={path}
          opacity={opacity}
          fill="none"
          stroke={palette.bowl}
          strokeWidth={bowlMark.waveWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
