import { exportIosBundle } from "@/test/support/expo-cli";

let iosExport: ReturnType<typeof exportIosBundle>;

beforeAll(() => {
  iosExport = exportIosBundle();
}, 600_000);

test("the bundle contains the real ScreenTime", () => {
  expect(iosExport.sourcePaths).toContain(
    "/modules/screen-time/src/create-screen-time.ts",
  );
});

test("the bundle contains nothing from dev/ or test/", () => {
  expect(
    iosExport.sourcePaths.filter((path) => /^\/(dev|test)\//.test(path)),
  ).toEqual([]);
});

test("the export has two text fonts and one icon font", () => {
  expect(
    iosExport.assets.filter(({ extension }) => extension === "ttf"),
  ).toHaveLength(3);
});

test("the bundled bowl is under 200 kB", () => {
  expect(
    iosExport.assets.find(({ extension }) => extension === "mp3").size,
  ).toBeLessThan(200_000);
});
