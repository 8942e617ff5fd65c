import { DEFAULT_RECORDS, RECORD_NAMES } from "@/lib/records";
import { eraseAllData } from "@/store/thunks/erase";
import { saveSchedule, saveSelection } from "@/store/thunks/lock-changes";
import { savePreferences } from "@/store/thunks/preferences";
import versionOneEntries from "@/test/fixtures/format-v1.json";
import {
  buildGrant,
  buildHistory,
  buildRecords,
  buildSchedule,
  buildSelection,
  buildSettings,
  buildStorageEntries,
  getTimestamp,
} from "@/test/support/records";
import {
  flushPromises,
  launchDevice,
  TestDevice,
} from "@/test/support/test-device";

const RECORDS = buildRecords({
  sits: buildHistory(200),
  schedules: [
    buildSchedule("09:00", "17:00", { name: 'Braces {"}, \\ 日本語' }),
    buildSchedule("22:00", "06:00"),
  ],
  settings: buildSettings({ sitMinutes: 7, unlockMinutes: 30 }),
  grant: { ...buildGrant("09:00", "09:15"), state: "expired" },
});
const ENTRIES = buildStorageEntries(RECORDS);

const CORRUPTIONS = {
  "truncated JSON": (text: string) => text.slice(0, -20),
  "empty text": () => "",
  null: () => "null",
  "the wrong shape": () => '{"version":1,"data":"text"}',
  "an out-of-range value": (text: string) =>
    text.replace(
      /("(?:appCount|startMinute|sitMinutes|completedSeconds|endsAt)":)[^,]+/,
      "$1-1",
    ),
  "a newer version": (text: string) =>
    text.replace('"version":1', '"version":2'),
};

function listBackups(device: TestDevice) {
  return Object.entries(device.storage.entries).flatMap(([key, text]) =>
    key.startsWith("doorsill.backup.") ? [text] : [],
  );
}

function createCorruptDevice(
  name: string,
  corruptText: (text: string) => string,
) {
  const key = `doorsill.${name}`;
  return new TestDevice({
    entries: { ...ENTRIES, [key]: corruptText(ENTRIES[key]) },
  });
}

async function relaunchWithUnreadableKey(key: string) {
  const device = await launchDevice({ entries: ENTRIES });
  device.storage.unreadableKeys.add(key);
  return device.launchApp();
}

async function changeEveryRecord(device: TestDevice) {
  await Promise.allSettled([
    device.dispatch(saveSelection(buildSelection(["Maps"]))),
    device.dispatch(saveSchedule(buildSchedule())),
    device.dispatch(savePreferences({ bowlSound: false })),
  ]);
  await device.completeSit();
}

describe.each(RECORD_NAMES)("doorsill.%s", (name) => {
  const key = `doorsill.${name}`;

  describe.each(Object.entries(CORRUPTIONS))(
    "with %s",
    (_title, corruptText) => {
      test("is backed up unchanged", async () => {
        const device = await createCorruptDevice(name, corruptText).launchApp();
        expect(listBackups(device)).toEqual([corruptText(ENTRIES[key])]);
      });

      test("does not affect the launch or the other records", async () => {
        const { state } = await createCorruptDevice(
          name,
          corruptText,
        ).launchApp();
        expect(state.status.isLoaded).toBe(true);
        expect({ ...state.records, [name]: RECORDS[name] }).toEqual(RECORDS);
      });

      test("is reported once", async () => {
        const device = await createCorruptDevice(name, corruptText).launchApp();
        expect(device.state.status.hasCorruptionNotice).toBe(true);
        await device.launchApp();
        expect(device.state.status.hasCorruptionNotice).toBe(false);
      });
    },
  );

  test("from a newer version keeps every valid record", async () => {
    const device = await createCorruptDevice(
      name,
      CORRUPTIONS["a newer version"],
    ).launchApp();
    expect(device.state.records).toEqual(RECORDS);
  });

  test("is not overwritten while it is unreadable", async () => {
    const device = await relaunchWithUnreadableKey(key);
    await changeEveryRecord(device);
    expect(device.storage.entries[key]).toBe(ENTRIES[key]);
  });

  test("being unreadable leaves the device's lock plan working", async () => {
    const device = await relaunchWithUnreadableKey(key);
    expect(device.state.status.isLoaded).toBe(true);
    device.killApp();
    await device.advanceTo("23:00");
    expect(device.isShielded).toBe(true);
  });

  test("is read again without user action", async () => {
    const device = await relaunchWithUnreadableKey(key);
    device.storage.unreadableKeys.clear();
    await device.advanceTime(5000);
    expect(device.state.records).toEqual(RECORDS);
  });

  test("is written again after a failed write", async () => {
    const device = await launchDevice({ entries: ENTRIES });
    device.storage.unwritableKeys.add(key);
    await changeEveryRecord(device);
    expect(device.state.status.hasWriteFailure).toBe(true);
    const unwrittenData = device.state.records[name];
    device.storage.unwritableKeys.clear();
    await device.advanceTime(5000);
    expect(device.readRecord(name)).toEqual(unwrittenData);
  });
});

describe("after a failed read", () => {
  test("200 sits and a new one are stored as 201", async () => {
    const device = new TestDevice({ entries: ENTRIES });
    jest
      .spyOn(device.storage, "getItem")
      .mockRejectedValueOnce(new Error("Cannot read doorsill.sits."));
    await device.launchApp();
    await device.completeSit();
    expect(device.readRecord("sits")).toHaveLength(201);
  });

  test("a sit completed in the meantime is merged with the stored ones", async () => {
    const device = await relaunchWithUnreadableKey("doorsill.sits");
    await device.completeSit();
    device.storage.unreadableKeys.clear();
    await device.advanceTime(5000);
    expect(device.readRecord("sits")).toHaveLength(201);
  });

  test("a setting changed in the meantime is merged with the stored ones", async () => {
    const device = await relaunchWithUnreadableKey("doorsill.settings");
    device.storage.unreadableKeys.clear();
    await device.dispatch(savePreferences({ bowlSound: false }));
    expect(device.readRecord("settings")).toEqual({
      ...RECORDS.settings,
      bowlSound: false,
    });
  });

  test("a save that would register a plan without the schedules is rejected", async () => {
    const device = await relaunchWithUnreadableKey("doorsill.schedules");
    await expect(
      device.dispatch(saveSelection(buildSelection())),
    ).rejects.toMatchObject({ code: "ERR_STORAGE_READ" });
  });
});

describe("recovery from corrupt text", () => {
  test("one invalid sit in 200 leaves 199", async () => {
    const device = createCorruptDevice("sits", (text) =>
      text.replace('"completedSeconds":180', '"completedSeconds":"x"'),
    );
    await device.launchApp();
    expect(device.state.records.sits).toEqual(RECORDS.sits.slice(1));
  });

  test.each(["sits", "schedules"])(
    "truncated %s keep every complete record",
    async (name) => {
      const device = await createCorruptDevice(
        name,
        CORRUPTIONS["truncated JSON"],
      ).launchApp();
      expect(device.readRecord(name)).toEqual(RECORDS[name].slice(0, -1));
    },
  );

  test("the sits between two unbalanced quotes are kept", async () => {
    const corruptIds = [RECORDS.sits[10].id, RECORDS.sits[150].id];
    const device = createCorruptDevice("sits", (text) =>
      text.replace(new RegExp(`"(${corruptIds.join("|")})`, "g"), "$1"),
    );
    await device.launchApp();
    expect(device.readRecord("sits")).toHaveLength(198);
  });

  test("sits from a newer version are kept despite nested fields", async () => {
    const data = RECORDS.sits.map((sit) => ({
      ...sit,
      note: { text: "calm" },
    }));
    const device = createCorruptDevice("sits", () =>
      JSON.stringify({ version: 2, data }),
    );
    await device.launchApp();
    expect(device.readRecord("sits")).toEqual(data);
  });

  test("truncated settings keep every complete field", async () => {
    const device = await createCorruptDevice(
      "settings",
      CORRUPTIONS["truncated JSON"],
    ).launchApp();
    expect(device.readRecord("settings")).toEqual(RECORDS.settings);
  });

  test("an invalid setting resets only that field", async () => {
    const device = await createCorruptDevice(
      "settings",
      CORRUPTIONS["an out-of-range value"],
    ).launchApp();
    expect(device.readRecord("settings")).toEqual({
      ...RECORDS.settings,
      sitMinutes: 3,
    });
  });

  test("the text is not overwritten if its backup fails", async () => {
    const device = createCorruptDevice("sits", () => "corrupt");
    device.services.createUuid = () => "id";
    device.storage.unwritableKeys.add("doorsill.backup.sits.id");
    await device.launchApp();
    await device.completeSit();
    expect(device.storage.entries["doorsill.sits"]).toBe("corrupt");
  });
});

test("a slow write lands before a later write to the same key", async () => {
  const device = await launchDevice();
  const resumeFirstWrite = device.storage.pauseWrites();
  void device.dispatch(savePreferences({ sitMinutes: 4 }));
  await flushPromises();
  device.storage.writeBarrier = Promise.resolve();
  void device.dispatch(savePreferences({ sitMinutes: 5 }));
  await flushPromises();
  resumeFirstWrite();
  await flushPromises();
  expect(device.readRecord("settings").sitMinutes).toBe(5);
});

describe("eraseAllData", () => {
  test("removes every key of the app, backups included", async () => {
    const device = await launchDevice({
      entries: { ...ENTRIES, "doorsill.sits": "corrupt", other: "kept" },
    });
    await device.dispatch(eraseAllData());
    await device.leaveAppFor(120_000);
    expect(device.storage.entries).toEqual({ other: "kept" });
  });

  test("removes the shields, monitors and plan", async () => {
    const device = await launchDevice();
    await device.dispatch(eraseAllData());
    expect(device.screenTime.state).toMatchObject({
      shieldedNames: [],
      activities: [],
      plan: null,
    });
  });

  test("dismisses delivered notifications", async () => {
    const device = await launchDevice();
    device.services.notifications.dismissAll.mockClear();
    await device.dispatch(eraseAllData());
    expect(device.services.notifications.dismissAll).toHaveBeenCalledTimes(1);
  });

  test("is not undone by a write in progress", async () => {
    const device = await launchDevice();
    const resumeWrites = device.storage.pauseWrites();
    void device.dispatch(savePreferences({ sitMinutes: 4 }));
    void device.dispatch(eraseAllData());
    await flushPromises();
    resumeWrites();
    await flushPromises();
    expect(device.storage.entries).toEqual({});
    expect(device.state.records).toEqual(DEFAULT_RECORDS);
  });

  test("restores the records and locks if it fails partway", async () => {
    const device = await launchDevice({ entries: ENTRIES });
    device.storage.unwritableKeys.add("doorsill.sits");
    await expect(device.dispatch(eraseAllData())).rejects.toThrow(
      "Cannot write",
    );
    expect(device.storage.entries).toEqual(ENTRIES);
    expect(device.isShielded).toBe(true);
  });
});

test.each(RECORD_NAMES)(
  "the format version 1 fixture opens with its %s whole",
  async (name) => {
    const device = await launchDevice({
      time: getTimestamp("10:10"),
      entries: versionOneEntries,
    });
    expect(device.state.status.hasCorruptionNotice).toBe(false);
    expect(device.state.records[name]).toEqual(
      JSON.parse(versionOneEntries[`doorsill.${name}`]).data,
    );
  },
);
