import { SECONDS_PER_MINUTE } from "@/constants/time";

/** Keeps a single short sit from filling the chart. */
const MIN_FULL_SCALE_SECONDS = 10 * SECONDS_PER_MINUTE;
const MIN_MEDIAN_FRACTION = 0.2;

/**
 * Maps each value of `dailySeconds` to a bar height from 0 to 1. The scale is linear
 * unless that would put the median bar below MIN_MEDIAN_FRACTION. A power curve then
 * raises the median to that height and preserves the order of the bars.
 */
export function scaleBarHeights(dailySeconds: number[]): number[] {
  const fullScaleSeconds = Math.max(MIN_FULL_SCALE_SECONDS, ...dailySeconds);
  const fractions = dailySeconds.map((seconds) => seconds / fullScaleSeconds);
  const sortedFractions = fractions
    .filter((fraction) => fraction > 0)
    .sort((left, right) => left - right);
  const median =
    sortedFractions[Math.floor((sortedFractions.length - 1) / 2)] ?? 1;
  if (median >= MIN_MEDIAN_FRACTION) return fractions;

  const exponent = Math.log(MIN_MEDIAN_FRACTION) / Math.log(median);
  return fractions.map((fraction) => fraction ** exponent);
}
