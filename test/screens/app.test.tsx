/** Renders the app with React Native's iOS components, for what a browser cannot show. */
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { Profiler } from "react";
import { AccessibilityInfo } from "react-native";

import { Root } from "@/app/root";
import { SystemTimePicker } from "@/services/system-time-picker";
import { announceText } from "@/services/voice-over";
import { buildSelection, buildSettings } from "@/test/support/records";
import {
  type DeviceOptions,
  flushPromises,
  TestDevice,
} from "@/test/support/test-device";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);

const BREATH_MODE = {
  settings: buildSettings({ practiceMode: "breath", breathTarget: 5 }),
};

async function renderApp(
  options?: DeviceOptions,
  TimePicker = SystemTimePicker,
) {
  const device = new TestDevice(options);
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <Root services={{ ...device.services, announceText, TimePicker }} />
    </Profiler>,
  );
  await act(flushPromises);
  return { device, onCommit };
}

async function tapButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await userEvent.press(screen.getByRole("button", { name }));
    await act(flushPromises);
  }
}

async function advanceSeconds(device: TestDevice, seconds: number) {
  for (let step = 0; step < seconds * 4; step += 1)
    await act(() => device.advanceTime(250));
}

beforeEach(() => jest.clearAllMocks());

test("a timed sit commits once a second", async () => {
  const { device, onCommit } = await renderApp();
  await tapButtons("Sit", "Begin");
  onCommit.mockClear();
  await advanceSeconds(device, 70);
  expect(onCommit).toHaveBeenCalledTimes(70);
});

test("a breath sit commits once a tap", async () => {
  const { device, onCommit } = await renderApp(BREATH_MODE);
  await tapButtons("Sit", "Begin");
  onCommit.mockClear();
  await advanceSeconds(device, 10);
  await tapButtons("5 breaths left", "4 breaths left", "3 breaths left");
  expect(onCommit).toHaveBeenCalledTimes(3);
});

test("the countdown makes no announcement", async () => {
  const { device } = await renderApp();
  await tapButtons("Sit", "Begin");
  await advanceSeconds(device, 30);
  expect(
    screen.getByRole("timer", { name: "About 3 minutes left" }),
  ).toBeOnTheScreen();
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).not.toHaveBeenCalled();
});

test("a breath sit finished through its accessible button announces its completion", async () => {
  const { device } = await renderApp(BREATH_MODE);
  await tapButtons("Sit to unlock", "Begin");
  await act(() => device.advanceTime(40_000));
  await tapButtons(
    "5 breaths left",
    "4 breaths left",
    "3 breaths left",
    "2 breaths left",
    "1 breath left",
  );
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("40 sec sat. Apps open for 15 min", { queue: true });
});

test("a selection of 51 apps shows the limit and keeps the list", async () => {
  const { device } = await renderApp();
  device.screenTime.answerPicker = async () => ({
    ...buildSelection(),
    appCount: 51,
  });
  await tapButtons("Menu", "Lock list", "Edit");
  expect(screen.getByRole("alert")).toHaveTextContent(
    /up to 50 apps, and you chose 51/,
  );
  expect(screen.getByText("2 apps")).toBeOnTheScreen();
});

test("a second tap on Save during a slow write creates no second schedule", async () => {
  const { device } = await renderApp({ schedules: [] });
  await tapButtons("Add a schedule");
  fireEvent.changeText(screen.getByLabelText("Name"), "Work");
  const resumeWrites = device.storage.pauseWrites();
  await tapButtons("Save", "Save");
  resumeWrites();
  await act(flushPromises);
  expect(device.readRecord("schedules")).toHaveLength(1);
});

test("a failed write is reported on the summary", async () => {
  const { device } = await renderApp();
  device.storage.unwritableKeys.add("doorsill.sits");
  await tapButtons("Sit", "Begin");
  await act(() => device.advanceTime(180_000));
  expect(screen.getByRole("alert")).toHaveTextContent(/could not be saved yet/);
});

test("a render error shows a screen that leads back to Home", async () => {
  const consoleError = jest
    .spyOn(console, "error")
    .mockImplementation(() => {});
  await renderApp({ schedules: [] }, () => {
    throw new Error("TimePicker failed to render.");
  });
  await tapButtons("Add a schedule", "Back to Home");
  expect(screen.getByText("Not locked now")).toBeOnTheScreen();
  consoleError.mockRestore();
});
