import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ButtonAction, PillButton } from "@/components/atoms/pill-button";
import { StatusDot } from "@/components/atoms/status-dot";
import { TonalCard } from "@/components/atoms/tonal-card";
import { Typography } from "@/components/atoms/typography";
import { DayStrip } from "@/components/molecules/day-strip";
import { type PaletteColor, gaps } from "@/constants/theme";
import type { ClockSnapshot } from "@/lib/format-time";
import type { LockDescription } from "@/lib/lock-description";
import { canShield, type ShieldStatus } from "@/lib/lock-state";
import type { MinuteRange } from "@/lib/locked-week";

interface StatusCardProps {
  status: ShieldStatus;
  description: LockDescription;
  todayRanges: MinuteRange[];
  clock: ClockSnapshot;
  action?: ButtonAction;
}

/** A longer value, such as "Wed 10:30 PM", would wrap at the large size. */
const MAX_LARGE_VALUE_LENGTH = "10:30 PM".length;

const STATUS_COLORS: Record<ShieldStatus, PaletteColor> = {
  locked: "locked",
  unlocked: "open",
  idle: "muted",
  emptySelection: "muted",
  unauthorized: "bowl",
};

/** Home's main card: the lock status, today's locked hours and the next set-up step. */
export function StatusCard({
  status,
  description,
  todayRanges,
  clock,
  action,
}: StatusCardProps): ReactElement {
  const color = STATUS_COLORS[status];
  return (
    <TonalCard glow={color} style={styles.card}>
      <View style={styles.labelRow}>
        <StatusDot color={color} />
        <Typography variant="label" color="muted" style={styles.label}>
          {description.label}
        </Typography>
      </View>
      <View style={styles.status}>
        <Typography variant="title">
          {description.heading}
          {description.value !== undefined && (
            <>
              {"\n"}
              <Typography
                variant={
                  description.value.length > MAX_LARGE_VALUE_LENGTH
                    ? "numeral"
                    : "numeralLarge"
                }
                color={color}
              >
                {description.value}
              </Typography>
            </>
          )}
        </Typography>
        <Typography color="muted">{description.detail}</Typography>
      </View>
      {canShield(status) && (
        <DayStrip
          ranges={todayRanges}
          clock={clock}
          markerColor={status === "unlocked" ? "open" : "text"}
        />
      )}
      {action && <PillButton variant="compact" {...action} />}
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps.lg, paddingVertical: gaps.xl },
  labelRow: { flexDirection: "row", alignItems: "center", gap: gaps.sm },
  label: { flexShrink: 1 },
  status: { gap: gaps.xs, marginBottom: gaps.xs },
});
