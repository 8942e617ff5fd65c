import type { ReactElement } from "react";

import { Notice } from "@/components/molecules/notice";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { patchStatus } from "@/store/slices/status-slice";
import { reconcileLocks } from "@/store/thunks/lock-sync";

/** Reports storage and Screen Time failures that no particular screen caused. */
export function StoreNotices(): ReactElement {
  const dispatch = useStoreDispatch();
  const {
    hasCorruptionNotice,
    unreadNames,
    hasWriteFailure,
    lockErrorMessage,
  } = useStoreSelector((state) => state.status);

  function retrySync(): void {
    void dispatch(reconcileLocks());
  }

  return (
    <>
      {hasCorruptionNotice && (
        <Notice
          message="Some saved data could not be read. Everything readable is here, and the original has been kept aside."
          onDismiss={() =>
            dispatch(patchStatus({ hasCorruptionNotice: false }))
          }
        />
      )}
      {unreadNames.length > 0 && (
        <Notice
          message="Some saved data could not be read just now. It is still on this iPhone, untouched."
          onRetry={retrySync}
        />
      )}
      {hasWriteFailure && (
        <Notice
          message="Your latest changes could not be saved yet. Doorsill still has them and keeps trying. Your iPhone may be low on space."
          onRetry={retrySync}
        />
      )}
      {lockErrorMessage !== null && (
        <Notice
          message={`Your locks could not be updated. ${lockErrorMessage}`}
          onRetry={retrySync}
        />
      )}
    </>
  );
}
