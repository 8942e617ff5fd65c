import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TonalCard } from "@/components/atoms/tonal-card";
import { Typography } from "@/components/atoms/typography";
import { type PaletteColor, gaps } from "@/constants/theme";
import { formatInteger } from "@/lib/format-quantity";

interface FigureCardProps {
  label: string;
  value: number;
  caption?: string;
  /** The whole figure, as VoiceOver reads it. Defaults to the label and the value. */
  accessibilityLabel?: string;
  accent?: PaletteColor;
  isLarge?: boolean;
}

/** A numeral under a small label, exposed as one accessible element. */
export function FigureCard({
  label,
  value,
  caption,
  accessibilityLabel,
  accent,
  isLarge,
}: FigureCardProps): ReactElement {
  const valueText = formatInteger(value);
  return (
    <TonalCard
      accessible
      role="group"
      aria-label={accessibilityLabel ?? `${label}: ${valueText}`}
      glow={accent}
      style={styles.card}
    >
      <Typography variant="label" color="muted" style={styles.label}>
        {label}
      </Typography>
      <Typography variant={isLarge ? "numeralLarge" : "numeral"} color={accent}>
        {valueText}
      </Typography>
      {caption !== undefined && (
        <Typography color="muted">{caption}</Typography>
      )}
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxWidth: "100%" },
  label: { flexGrow: 1, marginBottom: gaps.sm },
});
