import type { Thunk } from "@/store/create-store";
import { patchStatus } from "@/store/slices/status-slice";

/** Copies the device clock into the store. Returns the wall time in epoch milliseconds. */
export function refreshClock(): Thunk<number> {
  return (dispatch, _getState, { clock }) => {
    const nowMs = clock.getWallMs();
    dispatch(
      patchStatus({
        clock: { nowMs, uses24HourClock: clock.uses24HourClock() },
      }),
    );
    return nowMs;
  };
}
