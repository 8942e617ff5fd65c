import { SECONDS_PER_MINUTE } from "@/constants/time";

/** For example "12,345". */
export function formatInteger(value: number): string {
  return value.toLocaleString("en-US");
}

export function pluralizeNoun(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** For example "1 sit" or "2 sits". */
export function formatCount(
  count: number,
  singular: string,
  plural?: string,
): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, singular, plural)}`;
}

export function countWholeMinutes(seconds: number): number {
  return Math.floor(seconds / SECONDS_PER_MINUTE);
}

/** For example "8 min" or "under 1 min". */
export function formatMinutes(seconds: number): string {
  return seconds < SECONDS_PER_MINUTE
    ? "under 1 min"
    : `${formatInteger(countWholeMinutes(seconds))} min`;
}

/** For example "5 min" or "40 sec". */
export function formatSitDuration(seconds: number): string {
  return seconds < SECONDS_PER_MINUTE
    ? `${seconds} sec`
    : formatMinutes(seconds);
}

/** For example "2:05". */
export function formatCountdown(seconds: number): string {
  return `${countWholeMinutes(seconds)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, "0")}`;
}
