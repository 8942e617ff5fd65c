import {
  type FakeScreenTimeState,
  INITIAL_SCREEN_TIME_STATE,
} from "@/test/fakes/fake-screen-time";
import { useSyncExternalStore } from "react";

import type { SampleApp } from "./catalog";

const STORAGE_KEY = "preview.phone";

/** The part of the phone that survives a page reload. */
export interface DeviceState extends FakeScreenTimeState {
  notifications: "notDetermined" | "granted" | "denied";
  hasNotification: boolean;
  skippedMs: number;
  uses24HourClock: boolean;
}

export interface SystemPrompt {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  onAnswer(isConfirmed: boolean): void;
}

export interface PickerSheet {
  initialNames: string[];
  onFinish(names: string[] | null): void;
}

/** What is on screen. A page load resets it to a cold launch of Doorsill. */
interface ScreenState {
  foreground: "doorsill" | "homeScreen" | SampleApp;
  isAppRunning: boolean;
  isStatusBarHidden: boolean;
  isOnCall: boolean;
  prompt: SystemPrompt | null;
  picker: PickerSheet | null;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  ...INITIAL_SCREEN_TIME_STATE,
  notifications: "notDetermined",
  hasNotification: false,
  skippedMs: 0,
  uses24HourClock: true,
};

export const deviceState: DeviceState = {
  ...INITIAL_DEVICE_STATE,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}"),
};

export const screenState: ScreenState = {
  foreground: "doorsill",
  isAppRunning: true,
  isStatusBarHidden: false,
  isOnCall: false,
  prompt: null,
  picker: null,
};

const listeners = new Set<() => void>();
let snapshot = { ...deviceState, ...screenState };

function publishSnapshot(): void {
  snapshot = { ...deviceState, ...screenState };
  listeners.forEach((listener) => listener());
}

export function updateDevice(changes: Partial<DeviceState> = {}): void {
  Object.assign(deviceState, changes);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(deviceState));
  publishSnapshot();
}

export function updateScreen(changes: Partial<ScreenState>): void {
  Object.assign(screenState, changes);
  publishSnapshot();
}

function subscribeToPhone(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function usePhoneState(): DeviceState & ScreenState {
  return useSyncExternalStore(subscribeToPhone, () => snapshot);
}
