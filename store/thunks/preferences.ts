import type { Preferences } from "@/lib/records";
import type { AsyncThunk } from "@/store/create-store";
import { patchRecords } from "@/store/slices/records-slice";

import { syncStorage } from "./storage";

export function savePreferences(preferences: Partial<Preferences>): AsyncThunk {
  return (dispatch) => {
    dispatch(patchRecords({ settings: preferences }));
    return dispatch(syncStorage());
  };
}
