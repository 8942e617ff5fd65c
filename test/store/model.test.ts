/** Drives the real store with random commands and kills, and checks the invariants after each. */
import * as fc from "fast-check";

import { CodedError, LimitError } from "@/lib/errors";
import {
  deleteSchedule,
  endGrant,
  requestScreenTimeAccess,
  saveSchedule,
  saveSelection,
  setScheduleEnabled,
  startManualLock,
} from "@/store/thunks/lock-changes";
import { reconcileLocks } from "@/store/thunks/lock-sync";
import { savePreferences } from "@/store/thunks/preferences";
import { beginSit, sendSitEvent } from "@/store/thunks/sit";
import { retryUnlock } from "@/store/thunks/unlock";
import { isLockExpected, scheduleArbitrary } from "@/test/support/lock-oracle";
import { buildSelection } from "@/test/support/records";
import {
  flushPromises,
  launchDevice,
  type TestDevice,
  UNLOCK_SIT,
} from "@/test/support/test-device";

const scheduleIdArbitrary = fc.constantFrom("a", "b", "c");
const noArgument = fc.constant(null);

function defineCommand<Argument>(
  name: string,
  argumentArbitrary: fc.Arbitrary<Argument>,
  execute: (device: TestDevice, argument: Argument) => unknown,
) {
  return argumentArbitrary.map((argument) => ({
    execute: async (device: TestDevice) => execute(device, argument),
    toString: () => `${name}(${JSON.stringify(argument)})`,
  }));
}

function defineThunkCommand<Argument>(
  name: string,
  argumentArbitrary: fc.Arbitrary<Argument>,
  createThunk,
) {
  return defineCommand(name, argumentArbitrary, (device, argument) =>
    device.dispatch(createThunk(argument)),
  );
}

const commandArbitrary = fc.oneof(
  defineThunkCommand(
    "saveSchedule",
    fc.tuple(scheduleArbitrary, scheduleIdArbitrary),
    ([schedule, id]) => saveSchedule({ ...schedule, id }),
  ),
  defineThunkCommand(
    "setScheduleEnabled",
    fc.tuple(scheduleIdArbitrary, fc.boolean()),
    ([id, enabled]) => setScheduleEnabled(id, enabled),
  ),
  defineThunkCommand("deleteSchedule", scheduleIdArbitrary, deleteSchedule),
  defineThunkCommand(
    "saveSelection",
    fc.subarray(["Feed", "Clips", "Social"]).map(buildSelection),
    saveSelection,
  ),
  defineThunkCommand(
    "savePreferences",
    fc.record({ unlockMinutes: fc.integer({ min: 5, max: 60 }) }),
    savePreferences,
  ),
  defineThunkCommand("startManualLock", noArgument, startManualLock),
  defineThunkCommand("endGrant", noArgument, endGrant),
  defineThunkCommand("beginSit", fc.constant(UNLOCK_SIT), beginSit),
  defineThunkCommand(
    "sendSitEvent",
    fc.constant({ type: "endEarly" }),
    sendSitEvent,
  ),
  defineThunkCommand("retryUnlock", noArgument, retryUnlock),
  defineThunkCommand(
    "requestScreenTimeAccess",
    noArgument,
    requestScreenTimeAccess,
  ),
  defineCommand("completeUnlockSit", noArgument, (device) =>
    device.completeSit(),
  ),
  defineCommand("completePracticeSit", noArgument, (device) =>
    device.completeSit({ ...UNLOCK_SIT, purpose: "practice" }),
  ),
  defineCommand("leaveApp", fc.nat(20_000), (device, durationMs) =>
    device.leaveAppFor(durationMs),
  ),
  defineCommand("advanceTime", fc.nat(1_200_000), (device, durationMs) =>
    device.advanceTime(durationMs),
  ),
  defineCommand("failNextRegistration", noArgument, (device) =>
    device.screenTime.failNextRegistration(),
  ),
  defineCommand("revokeAccess", noArgument, (device) => {
    device.screenTime.simulateRevocation();
    return device.leaveAppFor(0);
  }),
  defineCommand(
    "advanceTimeWhileClosed",
    fc.oneof(fc.nat(4_000_000), fc.nat(300_000_000)),
    async (device, durationMs) => {
      device.killApp();
      await device.advanceTime(durationMs);
      expectShieldsToMatchRecords(device);
    },
  ),
);

const stepsArbitrary = fc.array(
  fc.record({
    command: commandArbitrary,
    callsUntilKill: fc.oneof(
      fc.constant(Infinity),
      fc.integer({ min: 1, max: 7 }),
    ),
  }),
  { maxLength: 40, size: "max" },
);

function expectShieldsToMatchRecords(device: TestDevice) {
  const { authStatus, manualLockUntil } = device.readRecord("settings");
  const grant = device.readRecord("grant");
  const grantEndsAt = grant?.state === "active" ? grant.endsAt : null;
  const isLocked =
    authStatus === "approved" &&
    isLockExpected(
      device.readRecord("schedules"),
      grantEndsAt,
      manualLockUntil,
      device.clock.wallMs,
    );
  const selectedNames = JSON.parse(
    device.readRecord("selection")?.selectionData ?? "[]",
  );
  expect(device.screenTime.state.shieldedNames).toEqual(
    isLocked ? selectedNames : [],
  );
}

function expectInvariants(
  device: TestDevice,
  summarizedSits: Map<string, boolean>,
) {
  expectShieldsToMatchRecords(device);

  const grant = device.readRecord("grant");
  const sits = device.readRecord("sits");
  if (grant)
    expect(sits.find(({ id }) => id === grant.sitId)).toMatchObject({
      purpose: "unlock",
      completed: true,
    });

  if (device.screenTime.state.authorization === "approved") {
    // The only grant in force on the device is the stored one.
    const nowMs = device.clock.wallMs;
    const grantEndMs = grant?.state === "active" ? Date.parse(grant.endsAt) : 0;
    const plannedGrants = device.screenTime.state.plan.overrides.filter(
      ({ locked, untilMs }) => !locked && untilMs > nowMs,
    );
    expect(plannedGrants.map(({ untilMs }) => untilMs)).toEqual(
      grantEndMs > nowMs ? [grantEndMs] : [],
    );
  }

  for (const [sitId, completed] of summarizedSits) {
    expect(sits.filter(({ id }) => id === sitId)).toMatchObject([
      { completed },
    ]);
  }
}

function ignoreRejectedSave(error: unknown) {
  if (!(error instanceof CodedError || error instanceof LimitError))
    throw error;
}

test("the invariants hold after every command and relaunch", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const device = await launchDevice();
    const summarizedSits = new Map<string, boolean>();

    for (const { command, callsUntilKill } of steps) {
      device.callsUntilKill = callsUntilKill;
      // A killed command never settles, so the wait is bounded by two event loop turns.
      await Promise.race([
        command.execute(device).catch(ignoreRejectedSave),
        flushPromises().then(flushPromises),
      ]);
      device.callsUntilKill = Infinity;

      const { state: sit, result } = device.state.sit;
      if (result) summarizedSits.set(sit.id, sit.outcome === "completed");

      if (!device.isAppRunning) await device.launchApp();
      expectShieldsToMatchRecords(device);
      if (device.state.status.lockErrorMessage !== null)
        await device.dispatch(reconcileLocks());
      expectInvariants(device, summarizedSits);
    }
  });
  await fc.assert(property, { seed: 20270111, numRuns: 300 });
});
