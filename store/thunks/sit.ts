import { MS_PER_SECOND } from "@/constants/time";
import type { Clock } from "@/lib/services";
import {
  type ClockReading,
  createSitRecord,
  createSitState,
  reduceSit,
  type SitEvent,
  type SitOptions,
  type SitState,
} from "@/lib/sit-machine";
import { upsertById } from "@/lib/upsert";
import type { AsyncThunk, Thunk } from "@/store/create-store";
import { selectIsSitRunning } from "@/store/selectors";
import { patchRecords } from "@/store/slices/records-slice";
import { setSitResult, setSitState } from "@/store/slices/sit-slice";

import { signalBreath, signalSitEnd, signalSitStart } from "./sit-effects";
import { syncStorage } from "./storage";
import { unlockApps } from "./unlock";

/** Just over one frame, so that the sit appears before a long history is serialized. */
const FIRST_WRITE_DELAY_MS = 20;

function readClock(clock: Clock): ClockReading {
  return { wallMs: clock.getWallMs(), monotonicMs: clock.getMonotonicMs() };
}

function upsertSit(sit: SitState): Thunk {
  return (dispatch, getState) => {
    dispatch(
      patchRecords({
        sits: upsertById(getState().records.sits, createSitRecord(sit)),
      }),
    );
  };
}

/** Saves `sit` before it unlocks anything or shows the summary. */
function finishSit(sit: SitState): AsyncThunk {
  return async (dispatch) => {
    const isCompleted = sit.outcome === "completed";
    dispatch(signalSitEnd(isCompleted));
    dispatch(upsertSit(sit));
    await dispatch(syncStorage());
    if (isCompleted && sit.purpose === "unlock") {
      await dispatch(unlockApps(sit.id, sit.lastReading.wallMs));
    } else {
      dispatch(setSitResult({ sitId: sit.id, result: { type: "saved" } }));
    }
  };
}

/** Feeds `event` to the running sit. Does nothing if no sit is running. */
export function sendSitEvent(event: SitEvent): AsyncThunk {
  return async (dispatch, getState, { clock }) => {
    const previous = getState().sit.state;
    if (!previous || previous.outcome) return;

    const next = reduceSit(previous, event, readClock(clock));
    dispatch(setSitState(next));
    if (next.breathsCounted > previous.breathsCounted) dispatch(signalBreath());
    if (next.outcome) await dispatch(finishSit(next));
  };
}

/** Ticks on each whole second of elapsed time until the sit `sitId` ends. */
function scheduleTick(sitId: string): Thunk {
  return (dispatch, getState, { clock }) => {
    const sit = getState().sit.state;
    if (sit?.id !== sitId || sit.outcome) return;

    const delayMs = sit.absence
      ? MS_PER_SECOND
      : MS_PER_SECOND - (sit.elapsedMs % MS_PER_SECOND);
    clock.startTimer(() => {
      void dispatch(sendSitEvent({ type: "tick" }));
      dispatch(scheduleTick(sitId));
    }, Math.ceil(delayMs));
  };
}

/** Starts a sit and stores it as incomplete, so that a killed app needs no recovery. */
export function beginSit(options: SitOptions): Thunk {
  return (dispatch, getState, { clock, createUuid }) => {
    if (selectIsSitRunning(getState())) return;

    const sit = createSitState(createUuid(), options, readClock(clock));
    dispatch(setSitState(sit));
    dispatch(scheduleTick(sit.id));
    dispatch(signalSitStart());
    dispatch(upsertSit(sit));
    clock.startTimer(() => dispatch(syncStorage()), FIRST_WRITE_DELAY_MS);
  };
}
