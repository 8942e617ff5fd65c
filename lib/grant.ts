import { MAX_CLOCK_SKEW_MS } from "@/constants/limits";
import { MS_PER_MINUTE } from "@/constants/time";

import { formatTimestamp } from "./local-time";
import type { UnlockGrant } from "./records";

/** Returns `grant` if it is in force at `nowMs`, otherwise null. */
export function getActiveGrant(
  grant: UnlockGrant | null,
  nowMs: number,
): UnlockGrant | null {
  const isActive =
    grant?.state === "active" &&
    Date.parse(grant.startsAt) - MAX_CLOCK_SKEW_MS <= nowMs &&
    nowMs < Date.parse(grant.endsAt);
  return isActive ? grant : null;
}

export function expireGrant(grant: UnlockGrant | null): UnlockGrant | null {
  return grant?.state === "active" ? { ...grant, state: "expired" } : grant;
}

interface GrantRequest {
  id: string;
  sitId: string;
  startMs: number;
  unlockMinutes: number;
}

/** Creates a grant, or extends `current` if it is still active. Windows do not add up. */
export function issueGrant(
  current: UnlockGrant | null,
  { id, sitId, startMs, unlockMinutes }: GrantRequest,
): UnlockGrant {
  const endMs = startMs + unlockMinutes * MS_PER_MINUTE;
  const activeGrant = getActiveGrant(current, startMs);
  if (activeGrant) {
    const extendedEndMs = Math.max(endMs, Date.parse(activeGrant.endsAt));
    return { ...activeGrant, sitId, endsAt: formatTimestamp(extendedEndMs) };
  }
  return {
    id,
    sitId,
    startsAt: formatTimestamp(startMs),
    endsAt: formatTimestamp(endMs),
    state: "active",
  };
}
