import { MAX_TOKENS_PER_KIND } from "@/constants/limits";

import { LimitError } from "./errors";
import { formatCount } from "./format-quantity";
import type { PickerResult } from "./screen-time";

const TOKEN_KINDS = [
  { field: "appCount", singular: "app", plural: "apps" },
  { field: "categoryCount", singular: "category", plural: "categories" },
  { field: "domainCount", singular: "website", plural: "websites" },
] as const;

interface SelectionCount {
  field: (typeof TOKEN_KINDS)[number]["field"];
  count: number;
  /** For example "2 apps". */
  text: string;
}

export function listSelectionCounts(
  selection: PickerResult | null,
): SelectionCount[] {
  return TOKEN_KINDS.map(({ field, singular, plural }) => {
    const count = selection?.[field] ?? 0;
    return { field, count, text: formatCount(count, singular, plural) };
  });
}

/** Returns the tokens to shield, or null if `selection` is empty. */
export function getSelectionData(
  selection: PickerResult | null,
): string | null {
  const hasTokens =
    selection && TOKEN_KINDS.some(({ field }) => selection[field] > 0);
  return hasTokens ? selection.selectionData : null;
}

/** For example "3 apps · 1 website". */
export function describeSelection(selection: PickerResult | null): string {
  return listSelectionCounts(selection)
    .filter(({ count }) => count > 0)
    .map(({ text }) => text)
    .join(" · ");
}

export function assertSelectionWithinLimit(selection: PickerResult): void {
  for (const { field, plural } of TOKEN_KINDS) {
    if (selection[field] > MAX_TOKENS_PER_KIND) {
      throw new LimitError(
        `Screen Time can lock up to ${MAX_TOKENS_PER_KIND} ${plural}, and you chose ${selection[field]}. Your list has not changed.`,
      );
    }
  }
}
