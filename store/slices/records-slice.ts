import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_RECORDS, type Records, type Settings } from "@/lib/records";

/** Replaces whole records, except for settings, which are patched field by field. */
export type RecordsPatch = Partial<Omit<Records, "settings">> & {
  settings?: Partial<Settings>;
};

/** The in-memory copy of everything that is stored. */
export const recordsSlice = createSlice({
  name: "records",
  initialState: DEFAULT_RECORDS,
  reducers: {
    patchRecords(records, action: PayloadAction<RecordsPatch>): void {
      const { settings, ...replacements } = action.payload;
      // Immer skips a frozen array. Otherwise it would visit every sit in the history.
      freeze(replacements.sits);
      Object.assign(records, replacements);
      Object.assign(records.settings, settings);
    },
    replaceRecords(_records, action: PayloadAction<Records>): Records {
      freeze(action.payload.sits);
      return action.payload;
    },
  },
});

export const { patchRecords, replaceRecords } = recordsSlice.actions;
