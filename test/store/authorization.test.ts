import { selectIsFirstRun, selectShieldStatus } from "@/store/selectors";
import { saveSchedule } from "@/store/thunks/lock-changes";
import { buildSchedule, buildSelection } from "@/test/support/records";
import { launchDevice, TestDevice } from "@/test/support/test-device";

async function relaunchWithStatus(authorization) {
  const device = await launchDevice();
  device.screenTime.state.authorization = authorization;
  device.screenTime.calls.length = 0;
  return device.launchApp();
}

test("a first run stores nothing before the user acts", async () => {
  const device = await launchDevice({ entries: {} });
  await device.leaveAppFor(120_000);
  expect(device.storage.entries).toEqual({});
  expect(selectIsFirstRun(device.state)).toBe(true);
});

test("the first screen does not wait for the authorization check", async () => {
  const device = new TestDevice();
  device.screenTime.getAuthorizationStatus = () => new Promise(() => {});
  await device.launchApp();
  expect(device.state.status.isLoaded).toBe(true);
});

test.each(["denied", "notDetermined"])(
  "%s at launch sets authStatus to denied",
  async (status) => {
    expect(
      (await relaunchWithStatus(status)).readRecord("settings").authStatus,
    ).toBe("denied");
  },
);

test("denied empties the lock list", async () => {
  expect(
    (await relaunchWithStatus("denied")).readRecord("selection"),
  ).toBeNull();
});

test("notDetermined keeps the lock list", async () => {
  expect(
    (await relaunchWithStatus("notDetermined")).readRecord("selection"),
  ).toEqual(buildSelection());
});

test("notDetermined does not clear the shields", async () => {
  expect(
    (await relaunchWithStatus("notDetermined")).screenTime.calls,
  ).not.toContain("clearShields");
});

test("a status that settles late restores locking without user action", async () => {
  const device = await relaunchWithStatus("notDetermined");
  device.screenTime.state.authorization = "approved";
  await device.advanceTime(60_000);
  expect(selectShieldStatus(device.state)).toBe("locked");
});

test("a revocation is detected on return to the foreground", async () => {
  const device = await launchDevice();
  device.screenTime.simulateRevocation();
  await device.leaveAppFor(0);
  expect(selectShieldStatus(device.state)).toBe("unauthorized");
});

test("with locking off, a save is stored without registration", async () => {
  const device = await relaunchWithStatus("denied");
  await device.dispatch(saveSchedule(buildSchedule()));
  expect(device.readRecord("schedules")).toHaveLength(2);
  expect(device.screenTime.calls).not.toContain("registerMonitors");
});
