import dayjs from "dayjs";
import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { TonalCard } from "@/components/atoms/tonal-card";
import { Typography } from "@/components/atoms/typography";
import { WrappingRow } from "@/components/atoms/wrapping-row";
import { ChartBars } from "@/components/molecules/chart-bars";
import { MAX_AXIS_FONT_SCALE, gaps } from "@/constants/theme";
import { formatCount, formatMinutes } from "@/lib/format-quantity";
import type { DayTotal } from "@/lib/insights";

function describeDay({ date, seconds, sitCount }: DayTotal): string {
  const total =
    sitCount === 0
      ? "no sits"
      : `${formatMinutes(seconds)}, ${formatCount(sitCount, "sit")}`;
  return `${dayjs(date).format("dddd D MMMM")}: ${total}`;
}

function DayDetail({
  day,
  isToday,
}: {
  day: DayTotal;
  isToday: boolean;
}): ReactElement {
  const dateText = isToday ? "today" : dayjs(day.date).format("ddd D MMM");
  const emptyText = isToday ? "No sits yet" : "No sits";
  const hasSits = day.sitCount > 0;
  return (
    <WrappingRow accessible style={styles.detail}>
      <Typography variant="title">
        {hasSits ? formatMinutes(day.seconds) : emptyText}
      </Typography>
      <Typography color="muted">
        {hasSits
          ? `${dateText} · ${formatCount(day.sitCount, "sit")}`
          : dateText}
      </Typography>
    </WrappingRow>
  );
}

/** Minutes for each of `days`, ending today. Touching or sliding selects a day. */
export function MinutesChart({ days }: { days: DayTotal[] }): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string>();
  const chartWidth = useRef(0);
  const todayIndex = days.length - 1;
  const matchingIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedIndex = matchingIndex === -1 ? todayIndex : matchingIndex;
  const selectedDay = days[selectedIndex];

  /** `locationX` is relative to the column at `startIndex`, where the touch began. */
  function selectTouchedDay(
    startIndex: number,
    { nativeEvent }: GestureResponderEvent,
  ): void {
    const indexOffset = Math.floor(
      (nativeEvent.locationX / chartWidth.current) * days.length,
    );
    const day = days[startIndex + indexOffset];
    if (day) setSelectedDate(day.date);
  }

  return (
    <TonalCard glow="locked" style={styles.card}>
      <Typography role="heading" variant="label" color="muted">
        Last {days.length} days
      </Typography>
      {selectedDay && (
        <DayDetail day={selectedDay} isToday={selectedIndex === todayIndex} />
      )}
      <View
        onLayout={({ nativeEvent }) => {
          chartWidth.current = nativeEvent.layout.width;
        }}
      >
        <ChartBars days={days} selectedIndex={selectedIndex} />
        {days.every(({ sitCount }) => sitCount === 0) && (
          <Typography color="muted" isCentered style={styles.emptyMessage}>
            Your next sit will appear here.
          </Typography>
        )}
        <View style={styles.weekdays} aria-hidden>
          {days.map(({ date }, index) => (
            <Typography
              key={date}
              variant={index === todayIndex ? "label" : "caption"}
              color={index === todayIndex ? "text" : "muted"}
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              isCentered
              style={styles.column}
            >
              {dayjs(date).format("dd").charAt(0)}
            </Typography>
          ))}
        </View>
        <View style={[StyleSheet.absoluteFill, styles.touchLayer]}>
          {days.map((day, index) => (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={describeDay(day)}
              style={styles.column}
              onStartShouldSetResponder={() => true}
              onResponderGrant={(event) => selectTouchedDay(index, event)}
              onResponderMove={(event) => selectTouchedDay(index, event)}
            />
          ))}
        </View>
      </View>
      <WrappingRow style={styles.dateRange} aria-hidden>
        <Typography variant="caption" color="muted">
          {dayjs(days[0]?.date).format("D MMM")}
        </Typography>
        <Typography variant="caption" color="muted">
          Today
        </Typography>
      </WrappingRow>
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps.sm },
  detail: {
    alignItems: "baseline",
    columnGap: gaps.sm,
    rowGap: 0,
    marginBottom: gaps.sm,
  },
  weekdays: { flexDirection: "row", marginTop: gaps.sm },
  emptyMessage: { position: "absolute", top: gaps.xxl, width: "100%" },
  touchLayer: { flexDirection: "row" },
  column: { flex: 1 },
  dateRange: { justifyContent: "space-between" },
});
