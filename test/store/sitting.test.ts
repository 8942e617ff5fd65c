import { getRemainingCount } from "@/lib/sit-machine";
import { beginSit, sendSitEvent } from "@/store/thunks/sit";
import { buildSettings, getTimestamp } from "@/test/support/records";
import {
  flushPromises,
  launchDevice,
  type TestDevice,
  UNLOCK_SIT,
} from "@/test/support/test-device";

const BREATH_SIT = { ...UNLOCK_SIT, mode: "breath", target: 10 } as const;

async function launchAndSit(elapsedMs: number, options = UNLOCK_SIT) {
  const device = await launchDevice();
  device.dispatch(beginSit(options));
  await device.advanceTime(elapsedMs);
  return device;
}

async function tapBreaths(device: TestDevice, tapCount: number) {
  for (let index = 0; index < tapCount; index += 1)
    await device.dispatch(sendSitEvent({ type: "breath" }));
}

describe("timing", () => {
  test("setting the clock forward an hour gains nothing", async () => {
    const device = await launchAndSit(20_000);
    device.clock.wallMs += 3_600_000;
    await device.dispatch(sendSitEvent({ type: "tick" }));
    expect(getRemainingCount(device.state.sit.state)).toBe(160);
    expect(device.readRecord("grant")).toBeNull();
  });

  test("a 30-minute sit with ticks 1.1 s apart completes within a tick of 1,800 s", async () => {
    const device = await launchAndSit(0, { ...UNLOCK_SIT, target: 30 });
    while (
      device.state.sit.result === null &&
      device.clock.monotonicMs < 2_000_000
    )
      await device.advanceTime(1100);
    expect(device.clock.monotonicMs).toBe(1_800_700);
    expect(device.readRecord("sits")).toMatchObject([
      { completed: true, completedSeconds: 1800 },
    ]);
  });

  test("a sit is stored as incomplete when it starts", async () => {
    expect((await launchAndSit(20)).readRecord("sits")).toMatchObject([
      { completed: false, plannedSeconds: 180 },
    ]);
  });

  test("a second beginSit does not restart a running sit", async () => {
    const device = await launchAndSit(20_000);
    device.dispatch(beginSit(UNLOCK_SIT));
    expect(getRemainingCount(device.state.sit.state)).toBe(160);
  });
});

describe("absence", () => {
  test("10 s away resumes the sit without counting that time", async () => {
    const device = await launchAndSit(60_000);
    await device.leaveAppFor(10_000);
    expect(device.state.sit.state).toMatchObject({
      outcome: null,
      absence: null,
      elapsedMs: 60_000,
    });
  });

  test("11 s away ends the sit as of the moment of leaving", async () => {
    const device = await launchAndSit(60_000);
    await device.leaveAppFor(11_000);
    expect(device.readRecord("sits")).toMatchObject([
      {
        completed: false,
        completedSeconds: 60,
        endedAt: getTimestamp("10:01"),
      },
    ]);
    expect(device.readRecord("grant")).toBeNull();
  });

  test.each(["wallMs", "monotonicMs"])(
    "a gap in %s alone ends the sit",
    async (clockField) => {
      const device = await launchAndSit(60_000);
      device.lifecycle.setActive(false);
      device.clock[clockField] += 11_000;
      device.lifecycle.setActive(true);
      expect(device.state.sit.state.outcome).toBe("background");
    },
  );

  test("the last tick and a return to the foreground together complete the sit once", async () => {
    const device = await launchAndSit(179_000);
    device.clock.advanceTime(1000);
    device.lifecycle.setActive(true);
    await flushPromises();
    expect(device.readRecord("sits")).toMatchObject([
      { id: device.readRecord("grant").sitId, completed: true },
    ]);
    expect(device.services.haptics.signalCompletion).toHaveBeenCalledTimes(1);
  });

  test("a call ends the sit even if the app is active", async () => {
    const device = await launchAndSit(60_000);
    device.screenTime.simulateInterruption(true);
    await device.leaveAppFor(2000);
    await device.advanceTime(9000);
    expect(device.state.sit.state.outcome).toBe("interruption");
  });

  test("a short interruption only pauses the sit", async () => {
    const device = await launchAndSit(60_000);
    device.screenTime.simulateInterruption(true);
    await device.advanceTime(5000);
    device.screenTime.simulateInterruption(false);
    await device.advanceTime(20_000);
    expect(getRemainingCount(device.state.sit.state)).toBe(100);
  });

  test("an interruption without an end event does not affect the next sit", async () => {
    const device = await launchAndSit(0);
    device.screenTime.simulateInterruption(true);
    await device.advanceTime(11_000);
    await device.completeSit();
    expect(device.readRecord("sits")).toMatchObject([
      { completed: false },
      { completed: true },
    ]);
  });
});

describe("breath mode", () => {
  test("10 of 10 breaths in 8 s complete at 30 s", async () => {
    const device = await launchAndSit(8000, BREATH_SIT);
    await tapBreaths(device, 10);
    await device.advanceTime(21_999);
    expect(device.state.sit.state.outcome).toBeNull();
    await device.advanceTime(1);
    expect(device.readRecord("sits")).toMatchObject([
      { completed: true, completedSeconds: 30, breathsCounted: 10 },
    ]);
  });

  test("the sit times out five minutes after the latest tap", async () => {
    const device = await launchAndSit(60_000, BREATH_SIT);
    await tapBreaths(device, 1);
    await device.advanceTime(299_000);
    expect(device.state.sit.state.outcome).toBeNull();
    await device.advanceTime(1000);
    expect(device.state.sit.state.outcome).toBe("breathTimeout");
  });

  test("each tap triggers a haptic", async () => {
    const device = await launchAndSit(0, BREATH_SIT);
    await tapBreaths(device, 3);
    expect(device.services.haptics.signalBreath).toHaveBeenCalledTimes(3);
  });
});

describe("side effects", () => {
  test.each([
    [true, 2],
    [false, 0],
  ])(
    "bowlSound %p plays the bowl %i times",
    async (bowlSound, expectedCount) => {
      const device = await launchDevice({
        settings: buildSettings({ bowlSound }),
      });
      await device.completeSit();
      expect(device.services.audio.playBowl).toHaveBeenCalledTimes(
        expectedCount,
      );
    },
  );

  test("the audio session is held even without the bowl", async () => {
    const device = await launchDevice({
      settings: buildSettings({ bowlSound: false }),
    });
    device.dispatch(beginSit(UNLOCK_SIT));
    expect(device.services.audio.acquireSession).toHaveBeenCalledTimes(1);
  });

  test("the screen stays awake only during the sit", async () => {
    const device = await launchAndSit(5000);
    await device.dispatch(sendSitEvent({ type: "endEarly" }));
    expect(device.services.display.setImmersiveMode.mock.calls).toEqual([
      [true],
      [false],
    ]);
  });

  test("an audio failure does not prevent the unlock", async () => {
    const device = await launchDevice();
    device.services.audio.acquireSession.mockRejectedValue(
      new Error("The audio session is busy."),
    );
    device.services.audio.playBowl.mockRejectedValue(
      new Error("The audio session is busy."),
    );
    await device.completeSit();
    expect(device.isShielded).toBe(false);
  });
});
