import { setImmediate } from "node:timers/promises";

import { DEFAULT_RECORDS, type RecordName, type Records } from "@/lib/records";
import type { SitOptions } from "@/lib/sit-machine";
import {
  createDoorsillStore,
  type DoorsillStore,
  type Thunk,
} from "@/store/create-store";
import { startStore } from "@/store/thunks/lifecycle";
import { beginSit } from "@/store/thunks/sit";
import { FakeClock } from "@/test/fakes/fake-clock";
import { FakeLifecycle, FakeNotificationTaps } from "@/test/fakes/fake-events";
import { FakeScreenTime } from "@/test/fakes/fake-screen-time";
import { FakeStorage } from "@/test/fakes/fake-storage";

import {
  buildRecords,
  buildStorageEntries,
  createTestId,
  getTimeMs,
  getTimestamp,
} from "./records";

export const UNLOCK_SIT: SitOptions = {
  purpose: "unlock",
  mode: "timed",
  target: 3,
};

export interface DeviceOptions extends Partial<Records> {
  time?: string;
  /** Raw values that replace all stored records. */
  entries?: Record<string, string>;
}

export async function flushPromises() {
  await setImmediate();
}

/** A device made of fakes, on which the real store is launched and killed. */
export class TestDevice {
  readonly clock: FakeClock;
  readonly storage: FakeStorage;
  readonly screenTime: FakeScreenTime;
  readonly lifecycle = new FakeLifecycle();
  readonly notificationTaps = new FakeNotificationTaps();
  readonly services;
  /** The app is killed in place of the storage or Screen Time call at which this reaches zero. */
  callsUntilKill = Infinity;
  reduxStore!: DoorsillStore;
  private stopStore: (() => void) | null = null;

  constructor({
    time = getTimestamp("10:00"),
    entries,
    ...records
  }: DeviceOptions = {}) {
    this.clock = new FakeClock(Date.parse(time));
    this.storage = new FakeStorage({
      ...(entries ?? buildStorageEntries(buildRecords(records))),
    });
    this.screenTime = new FakeScreenTime(this.clock.getWallMs);
    this.screenTime.state.authorization = "approved";
    this.services = {
      clock: this.clock,
      storage: this.storage,
      screenTime: this.screenTime,
      lifecycle: this.lifecycle,
      notifications: {
        canRequestPermission: jest.fn(async () => false),
        requestPermission: jest.fn(async () => {}),
        addTapListener: (listener: () => void) =>
          this.notificationTaps.addListener(listener),
        dismissAll: jest.fn(async () => {}),
      },
      audio: {
        acquireSession: jest.fn(async () => {}),
        playBowl: jest.fn(async () => {}),
        releaseSession: jest.fn(),
      },
      haptics: {
        signalBreath: jest.fn(async () => {}),
        signalCompletion: jest.fn(async () => {}),
      },
      display: { setImmersiveMode: jest.fn(async (_isEnabled: boolean) => {}) },
      createUuid: createTestId,
      announceText: jest.fn(),
      requestConfirmation: jest.fn(async () => true),
    };
  }

  get state() {
    return this.reduxStore.getState();
  }

  get isAppRunning() {
    return this.stopStore !== null;
  }

  get isShielded() {
    return this.screenTime.state.shieldedNames.length > 0;
  }

  async launchApp() {
    this.killApp();
    this.callsUntilKill = Infinity;
    this.reduxStore = createDoorsillStore({
      ...this.services,
      storage: this.interceptCalls(this.storage),
      screenTime: this.interceptCalls(this.screenTime),
    });
    this.stopStore = this.dispatch(startStore());
    await flushPromises();
    return this;
  }

  killApp() {
    this.stopStore?.();
    this.stopStore = null;
    this.clock.timers.clear();
  }

  dispatch<Result>(thunk: Thunk<Result>) {
    return this.reduxStore.dispatch(thunk);
  }

  /** Lets `durationMs` pass, then uses the device. */
  async advanceTime(durationMs: number) {
    this.clock.advanceTime(durationMs);
    this.screenTime.simulateDeviceUse();
    await flushPromises();
  }

  async advanceTo(time: string, day = 11) {
    await this.advanceTime(getTimeMs(time, day) - this.clock.wallMs);
  }

  async leaveAppFor(durationMs: number) {
    this.lifecycle.setActive(false);
    await this.advanceTime(durationMs);
    this.lifecycle.setActive(true);
    await flushPromises();
  }

  async completeSit(options = UNLOCK_SIT) {
    this.dispatch(beginSit(options));
    await this.advanceTime(options.target * 60_000);
  }

  readRecord<Name extends RecordName>(name: Name): Records[Name] {
    const text = this.storage.entries[`doorsill.${name}`];
    return text === undefined ? DEFAULT_RECORDS[name] : JSON.parse(text).data;
  }

  private interceptCalls<Service extends object>(service: Service) {
    return new Proxy(service, {
      get:
        (target, methodName) =>
        (...args: unknown[]) => {
          this.callsUntilKill -= 1;
          if (this.callsUntilKill > 0) return target[methodName](...args);
          this.killApp();
          return new Promise(() => {});
        },
    });
  }
}

export function launchDevice(options?: DeviceOptions) {
  return new TestDevice(options).launchApp();
}
