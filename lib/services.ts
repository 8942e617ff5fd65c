import type { ScreenTime, Unsubscribe } from "./screen-time";

export interface Clock {
  /** Milliseconds since the Unix epoch. Jumps when the user sets the clock. */
  getWallMs(): number;
  /** Milliseconds from an arbitrary origin. Never jumps, but may pause in device sleep. */
  getMonotonicMs(): number;
  uses24HourClock(): boolean;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Lifecycle {
  /** Reports true when the app becomes active, and false when inactive or in the background. */
  addActiveListener(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface UnlockNotifications {
  canRequestPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Reports each tap on the unlock notification once, including one that launched the app. */
  addTapListener(listener: () => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

export interface SitAudio {
  /** Activates the audio session, without which iOS reports no interruptions. */
  acquireSession(): Promise<void>;
  playBowl(): Promise<void>;
  /** Deactivates the audio session once the bowl has had time to finish. */
  releaseSession(): void;
}

export interface SitHaptics {
  signalBreath(): Promise<void>;
  signalCompletion(): Promise<void>;
}

export interface Display {
  /** While enabled, the screen stays awake and the status bar is hidden. */
  setImmersiveMode(isEnabled: boolean): Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Every platform dependency of the app. The entry point supplies them. */
export interface Services {
  screenTime: ScreenTime;
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: Lifecycle;
  notifications: UnlockNotifications;
  audio: SitAudio;
  haptics: SitHaptics;
  display: Display;
  createUuid(): string;
  /** Has VoiceOver read `text`. */
  announceText(text: string): void;
  /** Shows a system alert for a destructive action. Resolves to false on cancel. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface TimePickerProps {
  label: string;
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}
