import { mergeRecord } from "@/lib/merge-records";
import { RECORD_NAMES, type RecordName } from "@/lib/records";
import type { AsyncThunk } from "@/store/create-store";
import { replaceRecords } from "@/store/slices/records-slice";
import { patchStatus } from "@/store/slices/status-slice";

function loadRecord(name: RecordName): AsyncThunk {
  return async (dispatch, getState, { recordStorage }) => {
    const { data, isIntact } = await recordStorage.readRecord(name);
    const { records, status } = getState();
    dispatch(
      replaceRecords({
        ...records,
        [name]: mergeRecord(name, data, records[name]),
      }),
    );
    dispatch(
      patchStatus({
        unreadNames: status.unreadNames.filter(
          (unreadName) => unreadName !== name,
        ),
        hasCorruptionNotice: status.hasCorruptionNotice || !isIntact,
      }),
    );
  };
}

function writeChangedRecords(): AsyncThunk {
  return async (dispatch, getState, { recordStorage }) => {
    const { records, status } = getState();
    let hasWriteFailure = false;
    for (const name of RECORD_NAMES) {
      if (status.unreadNames.includes(name)) continue;
      try {
        await recordStorage.writeRecord(name, records[name]);
      } catch {
        hasWriteFailure = true;
      }
    }
    dispatch(patchStatus({ hasWriteFailure }));
  };
}

/**
 * Reads and merges every unread record, then writes every changed one. Never rejects:
 * failures appear in `unreadNames` and `hasWriteFailure`, and the next call retries them.
 */
export function syncStorage(): AsyncThunk {
  return (dispatch, getState, { storageMutex }) =>
    storageMutex.runExclusive(async () => {
      await Promise.allSettled(
        getState().status.unreadNames.map((name) => dispatch(loadRecord(name))),
      );
      await dispatch(writeChangedRecords());
    });
}
