import { shallowEqual } from "react-redux";

import { CodedError, describeError } from "@/lib/errors";
import { expireGrant, getActiveGrant } from "@/lib/grant";
import type { LockPlanInput } from "@/lib/lock-plan";
import { getManualLockEndMs, getShieldStatus } from "@/lib/lock-state";
import type { AuthStatus, LockRecords } from "@/lib/records";
import { getSelectionData } from "@/lib/selection";
import type { AsyncThunk, Thunk } from "@/store/create-store";
import { selectIsFirstRun } from "@/store/selectors";
import {
  patchRecords,
  type RecordsPatch,
  recordsSlice,
} from "@/store/slices/records-slice";
import { patchStatus } from "@/store/slices/status-slice";

import { refreshClock } from "./clock";
import { syncStorage } from "./storage";

function getPlanInput({
  schedules,
  grant,
  settings,
  selection,
}: LockRecords): LockPlanInput {
  return {
    schedules,
    grantEndsAt: grant?.state === "active" ? grant.endsAt : null,
    manualLockUntil: settings.manualLockUntil,
    selectionData: getSelectionData(selection),
  };
}

function registerPlan(input: LockPlanInput): AsyncThunk {
  return async (dispatch, _getState, { screenTime }) => {
    await screenTime.registerMonitors(
      input.schedules,
      input.grantEndsAt,
      input.manualLockUntil,
      input.selectionData,
    );
    dispatch(patchStatus({ registeredInput: input, lockErrorMessage: null }));
  };
}

/** Records that the grant or the manual lock is over, so that a clock change cannot restore it. */
function expireDeadlines(nowMs: number): Thunk {
  return (dispatch, getState) => {
    const { records } = getState();
    if (getActiveGrant(records.grant, nowMs) === null) {
      dispatch(patchRecords({ grant: expireGrant(records.grant) }));
    }
    if (getManualLockEndMs(records, nowMs) === null) {
      dispatch(patchRecords({ settings: { manualLockUntil: null } }));
    }
  };
}

/**
 * The one path for a change that affects locking. Registers the patched records, and
 * commits the patch only if that succeeds. Without authorization, it only commits.
 */
export function commitLockChange(
  createPatch: (records: LockRecords, nowMs: number) => RecordsPatch,
): AsyncThunk {
  return (dispatch, getState, { lockMutex }) =>
    lockMutex.runExclusive(async () => {
      await dispatch(syncStorage());
      const nowMs = dispatch(refreshClock());
      dispatch(expireDeadlines(nowMs));

      const { records, status } = getState();
      const action = patchRecords(createPatch(records, nowMs));
      if (records.settings.authStatus === "approved") {
        if (
          status.unreadNames.includes("selection") ||
          status.unreadNames.includes("schedules")
        ) {
          throw new CodedError(
            "ERR_STORAGE_READ",
            `Unread records: ${status.unreadNames.join(", ")}`,
          );
        }
        await dispatch(
          registerPlan(getPlanInput(recordsSlice.reducer(records, action))),
        );
      }
      dispatch(action);
      await dispatch(syncStorage());
    });
}

/** Only "denied" voids the selection's tokens. "notDetermined" turns locking off and erases nothing. */
function createAuthorizationPatch(systemStatus: AuthStatus): RecordsPatch {
  switch (systemStatus) {
    case "approved":
      return { settings: { authStatus: "approved" } };
    case "notDetermined":
      return { settings: { authStatus: "denied" } };
    case "denied":
      return { settings: { authStatus: "denied" }, selection: null };
  }
}

function syncShields(): AsyncThunk {
  return (_dispatch, getState, { screenTime, clock }) => {
    const { records } = getState();
    const isLocked = getShieldStatus(records, clock.getWallMs()) === "locked";
    return isLocked && records.selection
      ? screenTime.applyShields(records.selection.selectionData)
      : screenTime.clearShields();
  };
}

function syncScreenTime(): AsyncThunk {
  return async (dispatch, getState) => {
    const { records, status } = getState();
    if (records.settings.authStatus !== "approved") {
      dispatch(patchStatus({ registeredInput: null }));
      // "notDetermined" keeps the selection and may be transient, so it keeps the shields too.
      if (records.selection === null) await dispatch(syncShields());
      return;
    }
    // A plan built from the defaults of an unread record would replace the device's correct one.
    if (status.unreadNames.some((name) => name !== "sits")) return;

    const input = getPlanInput(records);
    try {
      if (!shallowEqual(input, status.registeredInput))
        await dispatch(registerPlan(input));
    } finally {
      await dispatch(syncShields());
    }
  };
}

/**
 * Updates the records from the system authorization and the clock, then makes the monitors
 * and shields match them. Never rejects: a failure appears in `lockErrorMessage`.
 */
export function reconcileLocks(): AsyncThunk {
  return (dispatch, getState, { lockMutex, screenTime }) =>
    lockMutex.runExclusive(async () => {
      await dispatch(syncStorage());
      if (selectIsFirstRun(getState())) return;
      try {
        dispatch(
          patchRecords(
            createAuthorizationPatch(await screenTime.getAuthorizationStatus()),
          ),
        );
        const nowMs = dispatch(refreshClock());
        dispatch(expireDeadlines(nowMs));
        await dispatch(syncScreenTime());
        dispatch(patchStatus({ lockErrorMessage: null }));
      } catch (error) {
        dispatch(patchStatus({ lockErrorMessage: describeError(error) }));
      }
      await dispatch(syncStorage());
    });
}
