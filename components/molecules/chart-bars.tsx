import type { ReactElement } from "react";
import Svg, { Circle, Rect } from "react-native-svg";

import { palette } from "@/constants/theme";
import { scaleBarHeights } from "@/lib/chart-scale";
import type { DayTotal } from "@/lib/insights";

interface ChartBarsProps {
  days: DayTotal[];
  selectedIndex: number;
}

const CHART_HEIGHT = 132;
const MIN_BAR_HEIGHT = 12;
const BAR_WIDTH_FRACTION = 0.66;
const DOT_RADIUS = 3;

/** Draws a bar for each day with a sit, and a dot for each day without one. */
export function ChartBars({
  days,
  selectedIndex,
}: ChartBarsProps): ReactElement {
  const heightFractions = scaleBarHeights(days.map((day) => day.seconds));

  function getWidthPercentage(columnCount: number): string {
    return `${(columnCount / days.length) * 100}%`;
  }

  return (
    <Svg width="100%" height={CHART_HEIGHT} aria-hidden>
      {days.map(({ date, sitCount }, index) => {
        const unselectedFill =
          sitCount === 0 ? palette.inactive : palette.lockedDim;
        const fill = index === selectedIndex ? palette.locked : unselectedFill;
        if (sitCount === 0) {
          return (
            <Circle
              key={date}
              cx={getWidthPercentage(index + 0.5)}
              cy={CHART_HEIGHT - DOT_RADIUS}
              r={DOT_RADIUS}
              fill={fill}
            />
          );
        }
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (heightFractions[index] ?? 0) * CHART_HEIGHT,
        );
        return (
          <Rect
            key={date}
            x={getWidthPercentage(index + (1 - BAR_WIDTH_FRACTION) / 2)}
            y={CHART_HEIGHT - height}
            width={getWidthPercentage(BAR_WIDTH_FRACTION)}
            height={height}
            rx={MIN_BAR_HEIGHT / 2}
            fill={fill}
          />
        );
      })}
    </Svg>
  );
}
