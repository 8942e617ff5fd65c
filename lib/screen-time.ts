import type { AuthStatus, LockSelection, Schedule } from "./records";

export type Unsubscribe = () => void;

export type PickerResult = Omit<LockSelection, "updatedAt">;

/** The `code` values of the errors with which `ScreenTime` methods reject. */
export type ScreenTimeErrorCode =
  | "ERR_UNAUTHORIZED"
  | "ERR_TOO_MANY_ACTIVITIES"
  | "ERR_MONITORING_FAILED"
  | "ERR_INVALID_SELECTION"
  | "ERR_PICKER_UNAVAILABLE"
  | "ERR_APP_GROUP";

/** The app's boundary with iOS Screen Time. */
export interface ScreenTime {
  /** Shows the system prompt. A refusal or an error resolves to "denied". */
  requestAuthorization(): Promise<AuthStatus>;
  /** At launch, waits up to 3 s for "notDetermined" to settle. */
  getAuthorizationStatus(): Promise<AuthStatus>;
  /** Opens the system picker on `current` selection data. Resolves to null on cancel. */
  presentPicker(current: string | null): Promise<PickerResult | null>;
  applyShields(selectionData: string): Promise<void>;
  clearShields(): Promise<void>;
  /**
   * Replaces all monitors and the lock plan, then sets the shields from that plan.
   * On failure, restores the previous monitors and plan, and rejects.
   */
  registerMonitors(
    schedules: Schedule[],
    grantEndsAt: string | null,
    manualLockUntil: string | null,
    selectionData: string | null,
  ): Promise<void>;
  /** Removes the shield's unlock request. Resolves to its epoch time in ms, or null. */
  takeUnlockRequest(): Promise<number | null>;
  /** Removes the shields, monitors and App Group files. Needs no authorization. */
  eraseLockData(): Promise<void>;
  /** Reports the start (true) and end (false) of an audio interruption such as a call. */
  addInterruptionListener(
    listener: (isInterrupted: boolean) => void,
  ): Unsubscribe;
}
