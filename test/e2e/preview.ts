import {
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from "@playwright/test";

import type { DeviceState } from "@/dev/phone/phone-state";
import type { RecordName, Records } from "@/lib/records";
import {
  buildRecords,
  buildStorageEntries,
  getTimestamp,
} from "@/test/support/records";

export interface LaunchOptions extends Partial<Records> {
  time?: string;
  device?: Partial<DeviceState>;
  /** Raw values that replace the stored records. */
  entries?: Record<string, string>;
}

/** Drives the browser preview through the controls that a user sees. */
export class Preview {
  readonly phone: Locator;

  constructor(readonly page: Page) {
    this.phone = page.getByRole("region", { name: "Phone" });
  }

  async launchFirstRun(time = getTimestamp("10:00")) {
    await this.page.clock.install({ time });
    await this.page.goto("/");
  }

  /** Launches as a user who has finished the set-up. */
  async launchApp({ time, device, entries, ...records }: LaunchOptions = {}) {
    await this.seedStorage(
      { ...buildStorageEntries(buildRecords(records)), ...entries },
      device,
    );
    await this.launchFirstRun(time);
    await expect(this.getButton("Menu")).toBeVisible();
  }

  async seedStorage(
    entries: Record<string, string>,
    device?: Partial<DeviceState>,
  ) {
    const deviceJson = JSON.stringify({
      authorization: "approved",
      notifications: "granted",
      ...device,
    });
    await this.page.goto("/metadata.json");
    await this.page.evaluate(
      (values) => void Object.assign(localStorage, values),
      { ...entries, "preview.phone": deviceJson },
    );
  }

  /** Stops the page's timers two seconds from now. */
  async pauseClock() {
    await this.page.clock.pauseAt(
      (await this.page.evaluate(() => Date.now())) + 2000,
    );
  }

  getButton(name: string | RegExp) {
    return this.phone.getByRole("button", { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.phone
      .getByText(text, { exact: true })
      .filter({ visible: true });
  }

  getLabeled(label: string) {
    return this.phone
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click();
  }

  async pressControls(...names: string[]) {
    const toggle = this.page.getByRole("button", { name: "Controls" });
    for (const name of names) {
      if (await toggle.isVisible()) await toggle.click();
      await this.page.getByRole("button", { name, exact: true }).click();
    }
  }

  async openApp(name: string) {
    await this.pressControls("Home screen");
    await this.tapButtons(name);
  }

  async expectShielded(appName: string) {
    await this.openApp(appName);
    await expect(this.getButton("Sit to unlock")).toBeVisible();
  }

  async expectNotShielded(appName: string) {
    await this.openApp(appName);
    await expect(
      this.phone.getByRole("heading", { name: appName }),
    ).toBeVisible();
  }

  async pressShieldButton() {
    await this.openApp("Feed");
    await this.tapButtons("Sit to unlock");
  }

  async tapNotification() {
    await this.tapButtons(/Tap when you are ready/);
  }

  async completeTimedSit() {
    await this.tapButtons("Begin");
    await this.pressControls("+1 min", "+1 min", "+1 min");
    await this.expectText("3 min sat");
  }

  async tapBreaths(tapCount: number) {
    for (let index = 0; index < tapCount; index += 1)
      await this.tapButtons(/breaths? left/);
  }

  async toggleCheckboxes(...names: string[]) {
    for (const name of names)
      await this.phone.getByRole("checkbox", { name, exact: true }).click();
  }

  async readRecord<Name extends RecordName>(
    name: Name,
  ): Promise<Records[Name]> {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage[key]).data,
      `doorsill.${name}`,
    );
  }

  async readDevice(): Promise<DeviceState> {
    return this.page.evaluate(() => JSON.parse(localStorage["preview.phone"]));
  }
}

/** Provides `preview`, and fails the test on a console error or a request to another host. */
export const test = baseTest.extend<{ preview: Preview }>({
  async preview({ page, baseURL }, runTest) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on(
      "console",
      (message) => message.type() === "error" && errors.push(message.text()),
    );
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(new Preview(page));
    expect(errors).toEqual([]);
  },
});
