import { describeError } from "@/lib/errors";
import { issueGrant } from "@/lib/grant";
import { countMinutesLeft } from "@/lib/lock-state";
import type { AsyncThunk } from "@/store/create-store";
import { setSitResult } from "@/store/slices/sit-slice";

import { commitLockChange } from "./lock-sync";

/** Issues the grant that the completed sit `sitId` earned, and reports the result. */
export function unlockApps(sitId: string, startMs: number): AsyncThunk {
  return async (dispatch, getState, { createUuid }) => {
    try {
      await dispatch(
        commitLockChange(({ grant, settings: { unlockMinutes } }) => ({
          grant: issueGrant(grant, {
            id: createUuid(),
            sitId,
            startMs,
            unlockMinutes,
          }),
        })),
      );
      const { grant } = getState().records;
      const openMinutes = grant
        ? countMinutesLeft(Date.parse(grant.endsAt), startMs)
        : 0;
      dispatch(
        setSitResult({ sitId, result: { type: "unlocked", openMinutes } }),
      );
    } catch (error) {
      dispatch(
        setSitResult({
          sitId,
          result: { type: "unlockFailed", errorMessage: describeError(error) },
        }),
      );
    }
  };
}

/** Repeats a failed unlock. The window starts now, so the delay costs the user nothing. */
export function retryUnlock(): AsyncThunk {
  return async (dispatch, getState, { clock }) => {
    const { state, result } = getState().sit;
    if (state && result?.type === "unlockFailed")
      await dispatch(unlockApps(state.id, clock.getWallMs()));
  };
}
