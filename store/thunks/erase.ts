import { DEFAULT_RECORDS } from "@/lib/records";
import type { AsyncThunk } from "@/store/create-store";
import { replaceRecords } from "@/store/slices/records-slice";
import { patchStatus } from "@/store/slices/status-slice";

import { reconcileLocks } from "./lock-sync";

function eraseStorage(): AsyncThunk {
  return (dispatch, _getState, { storageMutex, recordStorage }) =>
    storageMutex.runExclusive(async () => {
      await recordStorage.eraseRecords();
      dispatch(replaceRecords(DEFAULT_RECORDS));
      dispatch(
        patchStatus({
          unreadNames: [],
          hasWriteFailure: false,
          hasCorruptionNotice: false,
        }),
      );
    });
}

/** Removes the locks first, so that a kill cannot leave shields without their records. */
export function eraseAllData(): AsyncThunk {
  return async (
    dispatch,
    _getState,
    { lockMutex, screenTime, notifications },
  ) => {
    try {
      await lockMutex.runExclusive(async () => {
        dispatch(
          patchStatus({ registeredInput: null, lockErrorMessage: null }),
        );
        await screenTime.eraseLockData();
        await notifications.dismissAll();
        await dispatch(eraseStorage());
      });
    } catch (error) {
      // The records are still in memory. Restore whatever was already removed.
      await dispatch(reconcileLocks());
      throw error;
    }
  };
}
