import {
  selectHistorySummary,
  selectInsights,
  selectLockDescription,
} from "@/store/selectors";
import {
  deleteSchedule,
  endGrant,
  saveSchedule,
  saveSelection,
  setScheduleEnabled,
  startManualLock,
} from "@/store/thunks/lock-changes";
import { reconcileLocks } from "@/store/thunks/lock-sync";
import {
  buildGrant,
  buildHistory,
  buildSchedule,
  buildSelection,
  buildSettings,
  getTimeMs,
  getTimestamp,
} from "@/test/support/records";
import { launchDevice, TestDevice } from "@/test/support/test-device";

/** Kills the app, then uses the device at each of `times` and reports whether it is shielded. */
async function sampleShields(device: TestDevice, ...times: string[]) {
  device.killApp();
  const samples = [];
  for (const time of times) {
    await device.advanceTime(
      (time.includes("T") ? Date.parse(time) : getTimeMs(time)) -
        device.clock.wallMs,
    );
    samples.push(device.isShielded);
  }
  return samples;
}

describe("with the app closed", () => {
  test("a 5-minute window from 10:03 relocks at 10:08", async () => {
    const device = await launchDevice({
      settings: buildSettings({ unlockMinutes: 5 }),
    });
    await device.completeSit();
    expect(await sampleShields(device, "10:07:59", "10:08")).toEqual([
      false,
      true,
    ]);
  });

  test("a grant that outlasts its schedule does not relock", async () => {
    const device = await launchDevice({ time: getTimestamp("16:52") });
    await device.completeSit();
    expect(await sampleShields(device, "17:00", "17:10", "17:12")).toEqual([
      false,
      false,
      false,
    ]);
  });

  test("a manual lock from 18:00 ends at 19:00", async () => {
    const device = await launchDevice({ time: getTimestamp("18:00") });
    await device.dispatch(startManualLock());
    expect(await sampleShields(device, "18:59", "19:00")).toEqual([
      true,
      false,
    ]);
  });

  test("apps picked at 08:00 are shielded at 09:00", async () => {
    const device = await launchDevice({
      time: getTimestamp("08:00"),
      selection: null,
    });
    await device.dispatch(saveSelection(buildSelection()));
    expect(await sampleShields(device, "08:59", "09:00")).toEqual([
      false,
      true,
    ]);
  });

  test("a one-minute schedule shields for that minute", async () => {
    const device = await launchDevice();
    await device.dispatch(saveSchedule(buildSchedule("20:00", "20:01")));
    expect(
      await sampleShields(device, "19:59:59", "20:00", "20:00:59", "20:01"),
    ).toEqual([false, true, true, false]);
  });

  test("a schedule that starts in the skipped hour locks at 03:00", async () => {
    const device = await launchDevice({
      time: "2027-03-14T01:00:00-05:00",
      schedules: [buildSchedule("02:30", "05:00", { days: [7] })],
    });
    expect(
      await sampleShields(
        device,
        "2027-03-14T01:59:59-05:00",
        "2027-03-14T03:00:00-04:00",
      ),
    ).toEqual([false, true]);
  });

  test("a grant from 01:55 EDT ends at 01:10 EST", async () => {
    const device = await launchDevice({
      time: "2027-11-07T01:52:00-04:00",
      schedules: [buildSchedule("00:00", "06:00", { days: [7] })],
    });
    await device.completeSit();
    expect(
      await sampleShields(
        device,
        "2027-11-07T01:09:59-05:00",
        "2027-11-07T01:10:00-05:00",
      ),
    ).toEqual([false, true]);
  });

  test("a grant earned with the clock set ahead does not outlast the clock's correction", async () => {
    const device = await launchDevice({ time: "2028-01-11T10:00:00-05:00" });
    await device.completeSit();
    device.clock.wallMs = getTimeMs("10:00");
    expect(await sampleShields(device, "10:01")).toEqual([true]);
  });
});

describe("during a grant", () => {
  const options = { grant: buildGrant("10:00", "10:15") };

  test.each([
    ["a manual lock", startManualLock],
    ["ending the grant", endGrant],
  ])("%s shields at once", async (_title, createThunk) => {
    const device = await launchDevice(options);
    await device.dispatch(createThunk());
    expect(device.isShielded).toBe(true);
  });

  test("saving a list does not shield", async () => {
    const device = await launchDevice(options);
    await device.dispatch(saveSelection(buildSelection(["Maps"])));
    expect(device.isShielded).toBe(false);
  });

  test("an expired grant stays expired when the clock is set back into it", async () => {
    const device = await launchDevice(options);
    await device.advanceTo("10:15");
    device.clock.wallMs = getTimeMs("10:05");
    await device.launchApp();
    expect(device.isShielded).toBe(true);
  });

  test("setting the clock back before the grant's start expires it", async () => {
    const device = await launchDevice(options);
    device.clock.wallMs = getTimeMs("09:30");
    await device.advanceTime(1000);
    expect(device.readRecord("grant").state).toBe("expired");
  });
});

describe("limits", () => {
  const schedules = [1, 2, 3, 4, 5, 6, 7, 8].map((hour) =>
    buildSchedule(`0${hour}:00`, `0${hour}:30`, { enabled: hour > 1 }),
  );

  test.each([
    ["appCount", "up to 50 apps"],
    ["categoryCount", "up to 50 categories"],
    ["domainCount", "up to 50 websites"],
  ])("%s of 51 is rejected", async (field, expectedMessage) => {
    const device = await launchDevice();
    await expect(
      device.dispatch(saveSelection({ ...buildSelection(), [field]: 51 })),
    ).rejects.toThrow(expectedMessage);
    expect(device.readRecord("selection")).toEqual(buildSelection());
  });

  test("50 apps are accepted", async () => {
    const device = await launchDevice();
    await device.dispatch(saveSelection({ ...buildSelection(), appCount: 50 }));
    expect(device.readRecord("selection").appCount).toBe(50);
  });

  test("a 17th time is rejected, counting disabled schedules", async () => {
    const device = await launchDevice({ schedules });
    await expect(
      device.dispatch(saveSchedule(buildSchedule("08:00", "23:00"))),
    ).rejects.toThrow("16 different");
    expect(device.readRecord("schedules")).toEqual(schedules);
  });

  test.each([
    ["reusing times", saveSchedule(buildSchedule("01:00", "08:30")), 8],
    ["enabling a schedule", setScheduleEnabled(schedules[0].id, true), 8],
    ["deleting a schedule", deleteSchedule(schedules[1].id), 6],
  ])(
    "%s is accepted at the limit",
    async (_title, thunk, expectedEnabledCount) => {
      const device = await launchDevice({ schedules });
      await device.dispatch(thunk);
      expect(
        device.readRecord("schedules").filter(({ enabled }) => enabled),
      ).toHaveLength(expectedEnabledCount);
    },
  );
});

describe("registration at launch", () => {
  function launchWithFailure() {
    const device = new TestDevice();
    device.screenTime.failNextRegistration();
    return device.launchApp();
  }

  test("runs once for each launch", async () => {
    const device = await launchDevice();
    await device.launchApp();
    expect(
      device.screenTime.calls.filter((name) => name === "registerMonitors"),
    ).toHaveLength(2);
  });

  test("reports a failure", async () => {
    const device = await launchWithFailure();
    expect(device.state.status.lockErrorMessage).toBe(
      "Screen Time did not accept the change.",
    );
  });

  test("sets the shields even after a failure", async () => {
    expect((await launchWithFailure()).isShielded).toBe(true);
  });

  test("succeeds on a retry", async () => {
    const device = await launchWithFailure();
    await device.dispatch(reconcileLocks());
    expect(await sampleShields(device, "16:59", "17:00")).toEqual([
      true,
      false,
    ]);
  });
});

describe("with the app open", () => {
  test("the minutes left follow the grant's seconds, not the wall clock's", async () => {
    const device = await launchDevice({
      time: getTimestamp("10:01:10"),
      grant: buildGrant("10:00:20", "10:15:20"),
    });
    await device.advanceTo("10:01:20");
    expect(selectLockDescription(device.state).value).toBe("14 min");
  });

  test("Monday's streak ends between Tuesday 23:59 and Wednesday 00:00", async () => {
    const device = await launchDevice({
      time: getTimestamp("23:59", 12),
      sits: buildHistory(1),
    });
    expect(selectInsights(device.state).currentStreak).toBe(1);
    await device.advanceTo("00:00", 13);
    expect(selectInsights(device.state).currentStreak).toBe(0);
  });

  test("a clock tick does not traverse the history", async () => {
    const device = await launchDevice({ sits: buildHistory(10) });
    const summary = selectHistorySummary(device.state);
    await device.advanceTo("00:00", 13);
    expect(selectHistorySummary(device.state)).toBe(summary);
  });
});
