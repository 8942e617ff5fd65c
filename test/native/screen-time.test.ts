import { describeError } from "@/lib/errors";
import { createScreenTime } from "@/modules/screen-time";
import { loadNativeModule } from "@/modules/screen-time/src/native-module";
import { FakeClock } from "@/test/fakes/fake-clock";
import { buildSchedule, getTimeMs, getTimestamp } from "@/test/support/records";
import { flushPromises } from "@/test/support/test-device";

jest.mock("@/modules/screen-time/src/native-module");

function createSubject(createNativeModule: (clock: FakeClock) => object) {
  const clock = new FakeClock(getTimeMs("10:00"));
  jest.mocked(loadNativeModule).mockReturnValue(createNativeModule(clock));
  return { clock, screenTime: createScreenTime(clock) };
}

/** Advances `clock` until it has no timer, then returns the result of `promise`. */
async function runTimers(clock: FakeClock, promise: Promise<unknown>) {
  await flushPromises();
  while (clock.timers.size > 0) {
    clock.advanceTime(100);
    await flushPromises();
  }
  return promise;
}

describe("getAuthorizationStatus", () => {
  test("waits for notDetermined to settle at launch", async () => {
    const { clock, screenTime } = createSubject((fakeClock) => ({
      getAuthorizationStatus: async () =>
        fakeClock.monotonicMs < 2900 ? "notDetermined" : "approved",
    }));
    expect(await runTimers(clock, screenTime.getAuthorizationStatus())).toBe(
      "approved",
    );
  });

  test("waits 3 s in total for a notDetermined that stays", async () => {
    const { clock, screenTime } = createSubject(() => ({
      getAuthorizationStatus: async () => "notDetermined",
    }));
    await runTimers(clock, screenTime.getAuthorizationStatus());
    expect(await runTimers(clock, screenTime.getAuthorizationStatus())).toBe(
      "notDetermined",
    );
    expect(clock.monotonicMs).toBe(3000);
  });

  test("returns denied without waiting", async () => {
    const { screenTime } = createSubject(() => ({
      getAuthorizationStatus: async () => "denied",
    }));
    expect(await screenTime.getAuthorizationStatus()).toBe("denied");
  });
});

describe("requestAuthorization", () => {
  test("treats an error as denied", async () => {
    const { screenTime } = createSubject(() => ({
      requestAuthorization: () => Promise.reject(new Error("Canceled.")),
    }));
    expect(await screenTime.requestAuthorization()).toBe("denied");
  });

  test("waits for the status to follow an approval", async () => {
    const { clock, screenTime } = createSubject((fakeClock) => ({
      requestAuthorization: async () => {},
      getAuthorizationStatus: async () =>
        fakeClock.monotonicMs < 200 ? "denied" : "approved",
    }));
    expect(await runTimers(clock, screenTime.requestAuthorization())).toBe(
      "approved",
    );
  });
});

test("registerMonitors sends the compiled plan as JSON", async () => {
  const applyPlan = jest.fn();
  const { screenTime } = createSubject(() => ({ applyPlan }));
  await screenTime.registerMonitors(
    [buildSchedule("09:00", "17:00", { days: [2] })],
    getTimestamp("10:15"),
    getTimestamp("11:00"),
    "tokens",
  );
  expect(JSON.parse(applyPlan.mock.calls[0][0])).toMatchObject({
    selectionData: "tokens",
    lockedRanges: [{ startMinute: 1980, endMinute: 2460 }],
    overrides: [
      { untilMs: getTimeMs("10:15"), locked: false },
      { untilMs: getTimeMs("11:00"), locked: true },
    ],
  });
});

test("a native error code becomes a sentence for the user", async () => {
  const { screenTime } = createSubject(() => ({
    applyPlan: () => Promise.reject({ code: "ERR_UNAUTHORIZED" }),
  }));
  expect(
    await screenTime
      .registerMonitors([], null, null, null)
      .catch(describeError),
  ).toBe("Screen Time access is off.");
});

test.each([
  ["presentPicker", ["tokens"]],
  ["applyShields", ["tokens"]],
  ["clearShields", []],
  ["takeUnlockRequest", []],
  ["eraseLockData", []],
])("%s forwards its arguments and result", async (name, args) => {
  const { screenTime } = createSubject(() => ({
    [name]: async (...receivedArgs) => ({ receivedArgs }),
  }));
  expect(await screenTime[name](...args)).toEqual({ receivedArgs: args });
});

test("an interruption event reaches the listener", () => {
  const nativeListeners = {};
  const { screenTime } = createSubject(() => ({
    addListener: (name, nativeListener) =>
      (nativeListeners[name] = nativeListener),
  }));
  const listener = jest.fn();
  screenTime.addInterruptionListener(listener);
  nativeListeners.onAudioInterruption({ isInterrupted: true });
  expect(listener.mock.calls).toEqual([[true]]);
});
