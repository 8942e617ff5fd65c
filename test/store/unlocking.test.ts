import { beginSit } from "@/store/thunks/sit";
import { retryUnlock } from "@/store/thunks/unlock";
import { buildGrant, getTimestamp } from "@/test/support/records";
import {
  flushPromises,
  launchDevice,
  TestDevice,
  UNLOCK_SIT,
} from "@/test/support/test-device";

async function tapNotification(device: TestDevice) {
  device.notificationTaps.simulateTap();
  await flushPromises();
}

test("a practice sit unlocks nothing", async () => {
  const device = await launchDevice();
  await device.completeSit({ ...UNLOCK_SIT, purpose: "practice" });
  expect(device.isShielded).toBe(true);
});

test("the shields stay until the completed sit is stored", async () => {
  const device = await launchDevice();
  device.dispatch(beginSit(UNLOCK_SIT));
  const resumeWrites = device.storage.pauseWrites();
  await device.advanceTime(180_000);
  expect(device.isShielded).toBe(true);
  resumeWrites();
  await flushPromises();
  expect(device.isShielded).toBe(false);
});

test("a failed write does not block the unlock", async () => {
  const device = await launchDevice();
  device.storage.unwritableKeys.add("doorsill.sits").add("doorsill.grant");
  await device.completeSit();
  expect(device.isShielded).toBe(false);
});

test.each([
  ["10:18", "10:25"],
  ["11:03", "11:03"],
])(
  "a sit ending at 10:10 changes a grant's end from %s to %s",
  async (initialEnd, expectedEnd) => {
    const grant = buildGrant("10:03", initialEnd);
    const device = await launchDevice({ time: getTimestamp("10:07"), grant });
    await device.completeSit();
    expect(device.readRecord("grant")).toMatchObject({
      id: grant.id,
      endsAt: getTimestamp(expectedEnd),
    });
  },
);

describe("when the relock cannot be registered", () => {
  async function failUnlock() {
    const device = await launchDevice();
    device.screenTime.failNextRegistration();
    await device.completeSit();
    return device;
  }

  test("the apps stay locked", async () => {
    expect((await failUnlock()).isShielded).toBe(true);
  });

  test("the sit counts", async () => {
    expect((await failUnlock()).readRecord("sits")).toMatchObject([
      { completed: true },
    ]);
  });

  test("a later retry grants the full window", async () => {
    const device = await failUnlock();
    await device.advanceTo("10:05");
    await device.dispatch(retryUnlock());
    expect(device.readRecord("grant").endsAt).toBe(getTimestamp("10:20"));
  });

  test("a notification tap does not discard the retry", async () => {
    const device = await failUnlock();
    await tapNotification(device);
    expect(device.state.sit.result.type).toBe("unlockFailed");
  });
});

describe("an unlock request", () => {
  test.each([
    [119, true],
    [120, false],
  ])(
    "that is %i s old at launch opens the set-up: %p",
    async (ageSeconds, expected) => {
      const device = new TestDevice();
      device.screenTime.simulateUnlockRequest();
      await device.advanceTime(ageSeconds * 1000);
      await device.launchApp();
      expect(device.state.status.hasUnlockRequest).toBe(expected);
    },
  );

  test("is handled once", async () => {
    const device = new TestDevice();
    device.screenTime.simulateUnlockRequest();
    await tapNotification(device);
    await device.launchApp();
    await device.launchApp();
    expect(device.state.status.hasUnlockRequest).toBe(false);
  });

  test("from a notification tap has no age limit", async () => {
    const device = new TestDevice();
    device.screenTime.simulateUnlockRequest();
    await device.advanceTo("11:00");
    await tapNotification(device);
    await device.launchApp();
    expect(device.state.status.hasUnlockRequest).toBe(true);
  });

  test("is ignored during a running sit", async () => {
    const device = await launchDevice();
    device.dispatch(beginSit(UNLOCK_SIT));
    await tapNotification(device);
    expect(device.state.status.hasUnlockRequest).toBe(false);
  });

  test("replaces an abandoned sit even if the tap arrives before the app is active", async () => {
    const device = await launchDevice();
    device.dispatch(beginSit(UNLOCK_SIT));
    device.lifecycle.setActive(false);
    device.clock.wallMs += 30_000;
    await tapNotification(device);
    expect(device.state).toMatchObject({
      sit: { state: null },
      status: { hasUnlockRequest: true },
    });
  });
});
