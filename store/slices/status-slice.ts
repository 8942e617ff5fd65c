import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ClockSnapshot } from "@/lib/format-time";
import type { LockPlanInput } from "@/lib/lock-plan";
import { RECORD_NAMES, type RecordName } from "@/lib/records";

interface RuntimeStatus {
  clock: ClockSnapshot;
  isLoaded: boolean;
  /** Records not yet read from storage. They are never written. */
  unreadNames: RecordName[];
  hasWriteFailure: boolean;
  hasCorruptionNotice: boolean;
  /** The arguments of this launch's latest successful `registerMonitors` call. */
  registeredInput: LockPlanInput | null;
  /** Why the latest `reconcileLocks` failed, in words for the user. */
  lockErrorMessage: string | null;
  hasUnlockRequest: boolean;
}

const INITIAL_STATUS: RuntimeStatus = {
  clock: { nowMs: 0, uses24HourClock: true },
  isLoaded: false,
  unreadNames: RECORD_NAMES,
  hasWriteFailure: false,
  hasCorruptionNotice: false,
  registeredInput: null,
  lockErrorMessage: null,
  hasUnlockRequest: false,
};

/** State that lasts for one launch. */
export const statusSlice = createSlice({
  name: "status",
  initialState: INITIAL_STATUS,
  reducers: {
    patchStatus(status, action: PayloadAction<Partial<RuntimeStatus>>): void {
      Object.assign(status, action.payload);
    },
  },
});

export const { patchStatus } = statusSlice.actions;
