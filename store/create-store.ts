import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { Mutex } from "async-mutex";

import type { Services } from "@/lib/services";

import { RecordStorage } from "./record-storage";
import { recordsSlice } from "./slices/records-slice";
import { sitSlice } from "./slices/sit-slice";
import { statusSlice } from "./slices/status-slice";

interface ThunkContext extends Services {
  recordStorage: RecordStorage;
  /** Serializes changes to `ScreenTime`. Acquire it before `storageMutex`, never after. */
  lockMutex: Mutex;
  storageMutex: Mutex;
}

const rootReducer = combineSlices(recordsSlice, sitSlice, statusSlice);

export type StoreState = ReturnType<typeof rootReducer>;
export type StoreDispatch = ThunkDispatch<
  StoreState,
  ThunkContext,
  UnknownAction
>;
export type DoorsillStore = { dispatch: StoreDispatch } & Store<StoreState>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  ThunkContext,
  UnknownAction
>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;

export function createDoorsillStore(services: Services): DoorsillStore {
  const extraArgument: ThunkContext = {
    ...services,
    recordStorage: new RecordStorage(services.storage, services.createUuid),
    lockMutex: new Mutex(),
    storageMutex: new Mutex(),
  };
  return configureStore({
    reducer: rootReducer,
    // Both development checks would traverse the whole history on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
