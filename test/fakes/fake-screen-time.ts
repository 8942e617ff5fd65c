import { CodedError } from "@/lib/errors";
import { compileLockPlan, type LockPlan } from "@/lib/lock-plan";
import { isScheduledAt } from "@/lib/locked-week";
import type { AuthStatus, Schedule } from "@/lib/records";
import type { PickerResult, ScreenTime, Unsubscribe } from "@/lib/screen-time";

import {
  findRunningInterval,
  type MonitoredActivity,
  startActivity,
} from "./device-activity";

const MAX_ACTIVITY_COUNT = 20;

/** What iOS keeps while the app is closed. It is serializable as JSON. */
export interface FakeScreenTimeState {
  authorization: AuthStatus;
  plan: LockPlan | null;
  activities: MonitoredActivity[];
  shieldedNames: string[];
  unlockRequestMs: number | null;
  shouldFailNextRegistration: boolean;
}

export const INITIAL_SCREEN_TIME_STATE: FakeScreenTimeState = {
  authorization: "notDetermined",
  plan: null,
  activities: [],
  shieldedNames: [],
  unlockRequestMs: null,
  shouldFailNextRegistration: false,
};

/**
 * An in-memory Screen Time that runs the real lock plan under iOS's limits. Its shields
 * change only when it is called or a monitor fires. `selectionData` is a JSON array of names.
 */
export class FakeScreenTime implements ScreenTime {
  readonly calls: (keyof ScreenTime)[] = [];
  /** Scripts the user's answer to the authorization prompt. */
  answerPrompt = async (): Promise<boolean> => true;
  /** Scripts the user's choice in the picker. */
  answerPicker = async (
    _current: string | null,
  ): Promise<PickerResult | null> => null;

  private readonly interruptionListeners = new Set<
    (isInterrupted: boolean) => void
  >();

  constructor(
    private readonly getNowMs: () => number,
    readonly state: FakeScreenTimeState = { ...INITIAL_SCREEN_TIME_STATE },
    private readonly onChange: () => void = () => {},
  ) {}

  async requestAuthorization(): Promise<AuthStatus> {
    this.calls.push("requestAuthorization");
    if (this.state.authorization !== "approved") {
      this.updateState({
        authorization: (await this.answerPrompt()) ? "approved" : "denied",
      });
    }
    return this.state.authorization;
  }

  async getAuthorizationStatus(): Promise<AuthStatus> {
    this.calls.push("getAuthorizationStatus");
    return this.state.authorization;
  }

  async presentPicker(current: string | null): Promise<PickerResult | null> {
    this.calls.push("presentPicker");
    this.assertAuthorized();
    return this.answerPicker(current);
  }

  async applyShields(selectionData: string): Promise<void> {
    this.calls.push("applyShields");
    this.assertAuthorized();
    this.updateState({ shieldedNames: JSON.parse(selectionData) });
  }

  async clearShields(): Promise<void> {
    this.calls.push("clearShields");
    this.updateState({ shieldedNames: [] });
  }

  async registerMonitors(
    schedules: Schedule[],
    grantEndsAt: string | null,
    manualLockUntil: string | null,
    selectionData: string | null,
  ): Promise<void> {
    this.calls.push("registerMonitors");
    this.applyPlan(
      compileLockPlan(
        { schedules, grantEndsAt, manualLockUntil, selectionData },
        this.getNowMs(),
      ),
    );
  }

  async takeUnlockRequest(): Promise<number | null> {
    this.calls.push("takeUnlockRequest");
    const { unlockRequestMs } = this.state;
    this.updateState({ unlockRequestMs: null });
    return unlockRequestMs;
  }

  async eraseLockData(): Promise<void> {
    this.calls.push("eraseLockData");
    this.updateState({
      plan: null,
      activities: [],
      shieldedNames: [],
      unlockRequestMs: null,
    });
  }

  addInterruptionListener(
    listener: (isInterrupted: boolean) => void,
  ): Unsubscribe {
    this.interruptionListeners.add(listener);
    return () => this.interruptionListeners.delete(listener);
  }

  /** The native half of `registerMonitors`. A rejected plan changes nothing. */
  applyPlan(plan: LockPlan): void {
    this.assertAuthorized();
    if (this.state.shouldFailNextRegistration) {
      this.updateState({ shouldFailNextRegistration: false });
      throw new CodedError(
        "ERR_MONITORING_FAILED",
        "shouldFailNextRegistration was true.",
      );
    }
    // New activities start before the old ones stop, so both count toward the limit.
    const names = new Set(
      [...this.state.activities, ...plan.activities].map(({ name }) => name),
    );
    if (names.size > MAX_ACTIVITY_COUNT) {
      throw new CodedError(
        "ERR_TOO_MANY_ACTIVITIES",
        `${names.size} activities exceed ${MAX_ACTIVITY_COUNT}.`,
      );
    }
    const activities = plan.activities.map((activity) =>
      startActivity(activity, this.getNowMs()),
    );
    this.updateState({ plan, activities });
    this.applyStoredPlan();
    this.simulateDeviceUse();
  }

  /** Fires the callback of each activity that has started or ended since the previous use. */
  simulateDeviceUse(): void {
    for (const activity of this.state.activities) {
      const runningStartMs = findRunningInterval(activity, this.getNowMs());
      if (runningStartMs === activity.runningStartMs) continue;
      activity.runningStartMs = runningStartMs;
      this.applyStoredPlan();
    }
  }

  simulateUnlockRequest(): void {
    this.updateState({ unlockRequestMs: this.getNowMs() });
  }

  simulateInterruption(isInterrupted: boolean): void {
    this.interruptionListeners.forEach((listener) => listener(isInterrupted));
  }

  simulateRevocation(): void {
    this.updateState({
      authorization: "denied",
      activities: [],
      shieldedNames: [],
    });
  }

  failNextRegistration(): void {
    this.updateState({ shouldFailNextRegistration: true });
  }

  /** The same lookup as `LockPlan.isLocked(at:)` in Swift. */
  private applyStoredPlan(): void {
    const { plan } = this.state;
    if (!plan) return;
    const nowMs = this.getNowMs();
    const override = plan.overrides.find(
      ({ fromMs, untilMs }) => fromMs <= nowMs && nowMs < untilMs,
    );
    const isLocked =
      override?.locked ?? isScheduledAt(plan.lockedRanges, nowMs);
    this.updateState({
      shieldedNames:
        isLocked && plan.selectionData ? JSON.parse(plan.selectionData) : [],
    });
  }

  private assertAuthorized(): void {
    if (this.state.authorization !== "approved") {
      throw new CodedError(
        "ERR_UNAUTHORIZED",
        `authorization is ${this.state.authorization}.`,
      );
    }
  }

  private updateState(changes: Partial<FakeScreenTimeState>): void {
    Object.assign(this.state, changes);
    this.onChange();
  }
}
