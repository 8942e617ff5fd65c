import type { ReactElement } from "react";

import { formatCount, pluralizeNoun } from "@/lib/format-quantity";
import type { Insights } from "@/lib/insights";

import { FigureCard } from "./figure-card";

interface StreakCardProps {
  insights: Insights;
  isLarge?: boolean;
}

function getCaption({ currentStreak, today }: Insights): string {
  if (currentStreak === 0) return "any day is day one";
  const unit = pluralizeNoun(currentStreak, "day");
  return today.sitCount > 0 ? unit : `${unit} so far`;
}

/** The current streak, worded without pressure. */
export function StreakCard({
  insights,
  isLarge,
}: StreakCardProps): ReactElement {
  return (
    <FigureCard
      label="Current streak"
      value={insights.currentStreak}
      caption={getCaption(insights)}
      accessibilityLabel={`Current streak: ${formatCount(insights.currentStreak, "day")}`}
      accent="bowl"
      isLarge={isLarge}
    />
  );
}
