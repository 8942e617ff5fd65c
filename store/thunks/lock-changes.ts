import * as v from "valibot";

import { MANUAL_LOCK_MS } from "@/constants/limits";
import { expireGrant } from "@/lib/grant";
import { formatTimestamp } from "@/lib/local-time";
import { type Schedule, scheduleSchema } from "@/lib/records";
import { assertSchedulesWithinLimit } from "@/lib/schedules";
import type { PickerResult } from "@/lib/screen-time";
import { assertSelectionWithinLimit } from "@/lib/selection";
import { upsertById } from "@/lib/upsert";
import type { AsyncThunk } from "@/store/create-store";
import { patchRecords } from "@/store/slices/records-slice";

import { commitLockChange, reconcileLocks } from "./lock-sync";

/** Shows the system prompt. Resolves to true if access is approved. */
export function requestScreenTimeAccess(): AsyncThunk<boolean> {
  return async (dispatch, _getState, { screenTime }) => {
    const isApproved = (await screenTime.requestAuthorization()) === "approved";
    dispatch(
      patchRecords({
        settings: { authStatus: isApproved ? "approved" : "denied" },
      }),
    );
    await dispatch(reconcileLocks());
    return isApproved;
  };
}

export function saveSelection(selection: PickerResult): AsyncThunk {
  return commitLockChange((_records, nowMs) => {
    assertSelectionWithinLimit(selection);
    return { selection: { ...selection, updatedAt: formatTimestamp(nowMs) } };
  });
}

export function saveSchedule(draft: Schedule): AsyncThunk {
  return commitLockChange((records, nowMs) => {
    const schedule = v.parse(scheduleSchema, {
      ...draft,
      updatedAt: formatTimestamp(nowMs),
    });
    const schedules = upsertById(records.schedules, schedule);
    assertSchedulesWithinLimit(schedules);
    return { schedules };
  });
}

export function setScheduleEnabled(id: string, enabled: boolean): AsyncThunk {
  return commitLockChange(({ schedules }, nowMs) => ({
    schedules: schedules.map((schedule) =>
      schedule.id === id
        ? { ...schedule, enabled, updatedAt: formatTimestamp(nowMs) }
        : schedule,
    ),
  }));
}

export function deleteSchedule(id: string): AsyncThunk {
  return commitLockChange(({ schedules }) => ({
    schedules: schedules.filter((schedule) => schedule.id !== id),
  }));
}

export function endGrant(): AsyncThunk {
  return commitLockChange(({ grant }) => ({ grant: expireGrant(grant) }));
}

/** Also ends any grant, which would otherwise outrank the manual lock. */
export function startManualLock(): AsyncThunk {
  return commitLockChange(({ grant }, nowMs) => ({
    grant: expireGrant(grant),
    settings: { manualLockUntil: formatTimestamp(nowMs + MANUAL_LOCK_MS) },
  }));
}
