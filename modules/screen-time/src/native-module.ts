import { type NativeModule, requireNativeModule } from "expo";

import type { AuthStatus } from "@/lib/records";
import type { PickerResult } from "@/lib/screen-time";

type NativeEvents = {
  onAudioInterruption(event: { isInterrupted: boolean }): void;
};

/** The definition in ScreenTimeModule.swift. */
declare class NativeScreenTime extends NativeModule<NativeEvents> {
  requestAuthorization(): Promise<void>;
  getAuthorizationStatus(): Promise<AuthStatus>;
  presentPicker(selectionData: string | null): Promise<PickerResult | null>;
  applyShields(selectionData: string): Promise<void>;
  clearShields(): Promise<void>;
  applyPlan(planJson: string): Promise<void>;
  takeUnlockRequest(): Promise<number | null>;
  eraseLockData(): Promise<void>;
}

export function loadNativeModule(): NativeScreenTime {
  return requireNativeModule<NativeScreenTime>("DoorsillScreenTime");
}
