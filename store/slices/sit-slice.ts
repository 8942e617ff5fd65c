import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SitResult } from "@/lib/sit-description";
import type { SitState } from "@/lib/sit-machine";

interface CurrentSit {
  state: SitState | null;
  /** Null until the ended sit has been saved and any unlock has been attempted. */
  result: SitResult | null;
}

const NO_SIT: CurrentSit = { state: null, result: null };

/** The sit that is running, or whose summary is shown. */
export const sitSlice = createSlice({
  name: "sit",
  initialState: NO_SIT,
  reducers: {
    setSitState(_sit, action: PayloadAction<SitState>): CurrentSit {
      return { state: action.payload, result: null };
    },
    setSitResult(
      sit,
      action: PayloadAction<{ sitId: string; result: SitResult }>,
    ): void {
      if (sit.state?.id === action.payload.sitId)
        sit.result = action.payload.result;
    },
    clearEndedSit(sit): CurrentSit {
      return sit.state?.outcome ? NO_SIT : sit;
    },
  },
});

export const { setSitState, setSitResult, clearEndedSit } = sitSlice.actions;
