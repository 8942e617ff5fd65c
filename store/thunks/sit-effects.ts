/** Sound, haptics and screen state around a sit. Their failure never affects the sit. */
import type { AsyncThunk, Thunk } from "@/store/create-store";

function playBowlIfEnabled(): AsyncThunk {
  return async (_dispatch, getState, { audio }) => {
    if (getState().records.settings.bowlSound) await audio.playBowl();
  };
}

export function signalSitStart(): Thunk {
  return (dispatch, _getState, { audio, display }) => {
    void Promise.allSettled([
      display.setImmersiveMode(true),
      audio.acquireSession().finally(() => dispatch(playBowlIfEnabled())),
    ]);
  };
}

export function signalBreath(): Thunk {
  return (_dispatch, _getState, { haptics }) => {
    void Promise.allSettled([haptics.signalBreath()]);
  };
}

export function signalSitEnd(isCompleted: boolean): Thunk {
  return (dispatch, _getState, { audio, display, haptics }) => {
    const signals = isCompleted
      ? [haptics.signalCompletion(), dispatch(playBowlIfEnabled())]
      : [];
    void Promise.allSettled([...signals, display.setImmersiveMode(false)]);
    audio.releaseSession();
  };
}
