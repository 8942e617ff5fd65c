import { BREATH_TIMEOUT_MS, MAX_ABSENCE_MS } from "@/constants/limits";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/constants/time";

import { formatSitDuration } from "./format-quantity";
import { createSitRecord, type SitState } from "./sit-machine";

/** What followed the end of a sit. */
export type SitResult =
  | { type: "saved" }
  | { type: "unlocked"; openMinutes: number }
  | { type: "unlockFailed"; errorMessage: string };

/** The text of the summary. */
interface SitDescription {
  title: string;
  body?: string;
  unlockText?: string;
}

const INCOMPLETE_REASONS = {
  endedEarly: "Come back whenever you like.",
  background: `You were away for more than ${MAX_ABSENCE_MS / MS_PER_SECOND} seconds, so the sit stopped there. That happens.`,
  interruption: "A call or another sound interrupted the sit. That happens.",
  breathTimeout: `There was no tap for ${BREATH_TIMEOUT_MS / MS_PER_MINUTE} minutes, so the sit stopped there.`,
} as const;

export function describeSit(sit: SitState, result: SitResult): SitDescription {
  if (sit.outcome !== null && sit.outcome !== "completed") {
    const reason = INCOMPLETE_REASONS[sit.outcome];
    return {
      title: "Sit ended early",
      body:
        sit.purpose === "unlock" ? `Nothing was unlocked. ${reason}` : reason,
    };
  }

  const title = `${formatSitDuration(createSitRecord(sit).completedSeconds)} sat`;
  switch (result.type) {
    case "saved":
      return { title };
    case "unlocked":
      return { title, unlockText: `Apps open for ${result.openMinutes} min` };
    case "unlockFailed":
      return {
        title,
        body: `${result.errorMessage} Your apps are still locked, but your sit counts, so you need not sit again.`,
      };
  }
}
