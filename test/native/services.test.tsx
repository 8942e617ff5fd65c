import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import * as Audio from "expo-audio";
import * as KeepAwake from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import * as Notifications from "expo-notifications";
import { Alert, AppState } from "react-native";

import { createSitAudio } from "@/services/audio";
import { deviceClock } from "@/services/clock";
import { requestConfirmation } from "@/services/confirmation";
import { deviceDisplay } from "@/services/display";
import { createLifecycle } from "@/services/lifecycle";
import { deviceNotifications } from "@/services/notifications";
import { SystemTimePicker } from "@/services/system-time-picker";
import { FakeLifecycle } from "@/test/fakes/fake-events";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  DEFAULT_ACTION_IDENTIFIER: "default",
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe("notifications", () => {
  function buildResponse(date: number, identifier = "doorsill.unlock") {
    return {
      actionIdentifier: "default",
      notification: { date, request: { identifier } },
    };
  }

  function countTaps(launchResponse, ...laterResponses) {
    const listener = jest.fn();
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValue(launchResponse);
    deviceNotifications.addTapListener(listener);
    const [emitResponse] = jest.mocked(
      Notifications.addNotificationResponseReceivedListener,
    ).mock.lastCall;
    laterResponses.forEach(emitResponse);
    return listener.mock.calls.length;
  }

  test("each tap while the app runs is reported", () => {
    expect(countTaps(null, buildResponse(1), buildResponse(2))).toBe(2);
  });

  test("a tap that launched the app is reported", () => {
    expect(countTaps(buildResponse(1))).toBe(1);
  });

  test("a tap that arrives both ways is reported once", () => {
    expect(countTaps(buildResponse(1), buildResponse(1))).toBe(1);
  });

  test("a handled tap is cleared", () => {
    countTaps(buildResponse(1));
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(
      1,
    );
  });

  test("another notification is ignored", () => {
    expect(countTaps(buildResponse(1, "other"))).toBe(0);
  });

  test.each([
    [{ granted: false, canAskAgain: true }, true],
    [{ granted: true, canAskAgain: true }, false],
    [{ granted: false, canAskAgain: false }, false],
  ])("canRequestPermission for %j is %p", async (permissions, expected) => {
    jest
      .mocked(Notifications.getPermissionsAsync)
      .mockResolvedValue(permissions);
    expect(await deviceNotifications.canRequestPermission()).toBe(expected);
  });
});

describe("audio", () => {
  const player = { seekTo: jest.fn(), play: jest.fn(), pause: jest.fn() };
  beforeEach(() =>
    jest.mocked(Audio.createAudioPlayer).mockReturnValue(player),
  );

  test("the session ignores the silent switch and mixes with other audio", async () => {
    await createSitAudio(new FakeLifecycle()).acquireSession();
    expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: "mixWithOthers",
    });
  });

  test("the session stays active after the opening bowl", async () => {
    await createSitAudio(new FakeLifecycle()).playBowl();
    expect(Audio.createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
      keepAudioSessionActive: true,
    });
  });

  test("the session is released only after the bowl has finished", () => {
    createSitAudio(new FakeLifecycle()).releaseSession();
    jest.advanceTimersByTime(12_999);
    expect(Audio.setIsAudioActiveAsync).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(Audio.setIsAudioActiveAsync).toHaveBeenCalledWith(false);
  });

  test("a new sit cancels the pending release", async () => {
    const audio = createSitAudio(new FakeLifecycle());
    audio.releaseSession();
    await audio.acquireSession();
    jest.runAllTimers();
    expect(jest.mocked(Audio.setIsAudioActiveAsync).mock.calls).toEqual([
      [true],
    ]);
  });

  test("leaving the app stops the bowl", async () => {
    const lifecycle = new FakeLifecycle();
    await createSitAudio(lifecycle).playBowl();
    lifecycle.setActive(false);
    expect(player.pause).toHaveBeenCalledTimes(1);
  });
});

describe("lifecycle", () => {
  function subscribeToLifecycle() {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ timeZone: "America/New_York" }]);
    const listener = jest.fn();
    createLifecycle().addActiveListener(listener);
    return {
      listener,
      emitState: jest.mocked(AppState.addEventListener).mock.lastCall[1],
    };
  }

  test.each([
    ["active", true],
    ["inactive", false],
    ["background", false],
  ])("the state %s is reported as isActive %p", (state, expected) => {
    const { listener, emitState } = subscribeToLifecycle();
    emitState(state);
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test("a return in another time zone reloads the app instead", () => {
    const { listener, emitState } = subscribeToLifecycle();
    jest.mocked(getCalendars).mockReturnValue([{ timeZone: "Asia/Tokyo" }]);
    emitState("active");
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([true, false])(
  "the clock reports the device's 24-hour setting of %p",
  (uses24hourClock) => {
    jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
    expect(deviceClock.uses24HourClock()).toBe(uses24hourClock);
  },
);

test("the monotonic clock ignores a change of the system time", () => {
  const initialMs = deviceClock.getMonotonicMs();
  jest.setSystemTime(Date.now() + 3_600_000);
  expect(deviceClock.getMonotonicMs()).toBe(initialMs);
});

test.each([
  [true, KeepAwake.activateKeepAwakeAsync],
  [false, KeepAwake.deactivateKeepAwake],
])(
  "immersive mode %p updates the keep-awake lock",
  async (isEnabled, expectedFunction) => {
    await deviceDisplay.setImmersiveMode(isEnabled);
    expect(expectedFunction).toHaveBeenCalledWith("sit");
  },
);

test.each([
  ["Erase", true],
  ["Cancel", false],
])(
  "the alert's %s button resolves the confirmation to %p",
  async (buttonText, expected) => {
    jest
      .spyOn(Alert, "alert")
      .mockImplementation((_title, _message, buttons) =>
        buttons.find(({ text }) => text === buttonText).onPress(),
      );
    expect(
      await requestConfirmation({
        title: "",
        message: "",
        confirmLabel: "Erase",
      }),
    ).toBe(expected);
  },
);

test.each([0, 150, 1439])(
  "the time picker round-trips minute %i on a daylight saving day",
  (minuteOfDay) => {
    jest.setSystemTime(Date.parse("2027-03-14T12:00:00-04:00"));
    const onChange = jest.fn();
    render(
      <SystemTimePicker
        label="Start"
        minuteOfDay={minuteOfDay}
        onChange={onChange}
      />,
    );
    const { value, onValueChange } =
      screen.UNSAFE_getByType(DateTimePicker).props;
    onValueChange({}, value);
    expect(onChange).toHaveBeenCalledWith(minuteOfDay);
  },
);
