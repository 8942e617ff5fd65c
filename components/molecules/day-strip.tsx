import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Typography } from "@/components/atoms/typography";
import {
  MAX_AXIS_FONT_SCALE,
  palette,
  type PaletteColor,
  radii,
  gaps,
} from "@/constants/theme";
import { MINUTES_PER_DAY } from "@/constants/time";
import { type ClockSnapshot, formatMinuteOfDay } from "@/lib/format-time";
import { getMinuteOfDay } from "@/lib/local-time";
import type { MinuteRange } from "@/lib/locked-week";

interface DayStripProps {
  ranges: MinuteRange[];
  clock: ClockSnapshot;
  markerColor: PaletteColor;
}

const AXIS_LABELS_24_HOUR = ["00", "06", "12", "18", "24"];
const AXIS_LABELS_12_HOUR = ["12 AM", "6 AM", "12 PM", "6 PM", "12 AM"];

function getDayPercentage(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

function describeRanges(
  ranges: MinuteRange[],
  uses24HourClock: boolean,
): string {
  const texts = ranges.map(({ startMinute, endMinute }) => {
    const end =
      endMinute === MINUTES_PER_DAY
        ? "midnight"
        : formatMinuteOfDay(endMinute, uses24HourClock);
    return `${formatMinuteOfDay(startMinute, uses24HourClock)} to ${end}`;
  });
  return `Locked hours today: ${texts.join(", ") || "none"}`;
}

/** Today's locked hours on a 24-hour line, with a marker at the current time. */
export function DayStrip({
  ranges,
  clock,
  markerColor,
}: DayStripProps): ReactElement {
  const axisLabels = clock.uses24HourClock
    ? AXIS_LABELS_24_HOUR
    : AXIS_LABELS_12_HOUR;
  return (
    <View
      accessible
      role="img"
      aria-label={describeRanges(ranges, clock.uses24HourClock)}
    >
      <View style={styles.line}>
        {ranges.map(({ startMinute, endMinute }, index) => (
          <View
            key={index}
            style={[
              styles.range,
              {
                left: getDayPercentage(startMinute),
                width: getDayPercentage(endMinute - startMinute),
              },
            ]}
          />
        ))}
        <View
          style={[
            styles.marker,
            {
              left: getDayPercentage(getMinuteOfDay(clock.nowMs)),
              backgroundColor: palette[markerColor],
            },
          ]}
        />
      </View>
      <View style={styles.axis}>
        {axisLabels.map((label, index) => (
          <Typography
            key={index}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          >
            {label}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.recessed,
  },
  range: {
    position: "absolute",
    height: 8,
    minWidth: 3,
    borderRadius: radii.pill,
    backgroundColor: palette.lockedDim,
  },
  marker: {
    position: "absolute",
    top: -5,
    width: 4,
    height: 18,
    marginLeft: -2,
    borderRadius: radii.pill,
  },
  axis: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: gaps.md,
  },
});
