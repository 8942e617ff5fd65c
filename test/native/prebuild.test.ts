import { XcodeProject } from "@bacons/xcode";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { parse as parsePlist } from "plist";

import appConfig from "@/app.config";
import { palette } from "@/constants/theme";
import { runTool } from "@/test/support/expo-cli";

const TEAM_ID = "TESTTEAM01";
const APP_BUNDLE_ID = "org.example.prebuild";
const EXTENSION_POINTS = {
  DoorsillMonitor: "com.apple.deviceactivity.monitor-extension",
  DoorsillShieldAction: "com.apple.ManagedSettings.shield-action-service",
  DoorsillShieldConfiguration:
    "com.apple.ManagedSettingsUI.shield-configuration-service",
};
const TARGET_NAMES = ["Doorsill", ...Object.keys(EXTENSION_POINTS)];

let projectDirectory: string;
let targets;

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), "doorsill-prebuild-"));
  for (const path of ["package.json", "assets", "modules", "targets"]) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"));
  const configSource = readFileSync("app.config.ts", "utf8")
    .replace(appConfig.ios.appleTeamId, TEAM_ID)
    .replace(appConfig.ios.bundleIdentifier, APP_BUNDLE_ID);
  writeFileSync(join(projectDirectory, "app.config.ts"), configSource);

  runTool(
    "expo",
    ["prebuild", "--platform", "ios", "--no-install"],
    projectDirectory,
  );
  targets = XcodeProject.open(getIosPath("Doorsill.xcodeproj/project.pbxproj"))
    .rootObject.props.targets;
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function getIosPath(path: string) {
  return join(projectDirectory, "ios", path);
}

function readPlist(path: string) {
  return parsePlist(readFileSync(getIosPath(path), "utf8"));
}

function getTarget(name: string) {
  return targets.find(({ props }) => props.name === name);
}

function getBuildSettings(targetName: string, configuration = "Release") {
  const { buildConfigurations } =
    getTarget(targetName).props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === configuration)
    .props.buildSettings;
}

/** Concatenates the Swift files in the target's directory and those in its Sources phase. */
function readSwiftSources(targetName: string) {
  const directory = dirname(getBuildSettings(targetName).INFOPLIST_FILE);
  const ownPaths = readdirSync(getIosPath(directory)).map((fileName) =>
    join(directory, fileName),
  );
  const sharedPaths = getTarget(targetName)
    .getSourcesBuildPhase()
    .getFileReferences()
    .map(({ props }) => props.path);
  return [...ownPaths, ...sharedPaths]
    .filter((path) => path.endsWith(".swift"))
    .map((path) => readFileSync(getIosPath(path), "utf8"))
    .join("\n");
}

test("the project has the app and three extensions", () => {
  expect(targets.map(({ props }) => props.name).sort()).toEqual(TARGET_NAMES);
});

describe.each(TARGET_NAMES)("%s", (name) => {
  test.each(["Debug", "Release"])("is iPhone only in %s", (configuration) => {
    expect(
      String(getBuildSettings(name, configuration).TARGETED_DEVICE_FAMILY),
    ).toBe("1");
  });

  test("uses the configured team", () => {
    expect(getBuildSettings(name).DEVELOPMENT_TEAM).toBe(TEAM_ID);
  });

  test("has Family Controls, the App Group and no push entitlement", () => {
    expect(readPlist(getBuildSettings(name).CODE_SIGN_ENTITLEMENTS)).toEqual({
      "com.apple.developer.family-controls": true,
      "com.apple.security.application-groups": [`group.${APP_BUNDLE_ID}`],
      ...(name === "Doorsill" && {
        "com.apple.developer.usernotifications.time-sensitive": true,
      }),
    });
  });
});

describe.each(Object.entries(EXTENSION_POINTS))(
  "%s",
  (name, extensionPoint) => {
    const readExtensionInfo = () =>
      readPlist(getBuildSettings(name).INFOPLIST_FILE).NSExtension;

    test("has its extension point", () => {
      expect(readExtensionInfo().NSExtensionPointIdentifier).toBe(
        extensionPoint,
      );
    });

    test("declares its principal class", () => {
      const className = readExtensionInfo().NSExtensionPrincipalClass.replace(
        "$(PRODUCT_MODULE_NAME).",
        "",
      );
      expect(readSwiftSources(name)).toContain(`class ${className}:`);
    });

    test("adds one component to the app's bundle id", () => {
      expect(
        getBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER.replace(
          /\.[^.]+$/,
          "",
        ),
      ).toBe(APP_BUNDLE_ID);
    });

    test("compiles every shared type that it uses", () => {
      const source = readSwiftSources(name);
      const sharedTypes = readdirSync("modules/screen-time/src/shared").map(
        (fileName) => fileName.replace(".swift", ""),
      );
      const declaredTypes = sharedTypes.filter((type) =>
        new RegExp(`(struct|enum) ${type}\\b`).test(source),
      );
      expect(declaredTypes).toEqual(
        sharedTypes.filter((type) => new RegExp(`\\b${type}[.(]`).test(source)),
      );
    });
  },
);

test.each(["NSMicrophoneUsageDescription", "UIBackgroundModes"])(
  "the app does not declare %s",
  (key) => {
    expect(readPlist("Doorsill/Info.plist")).not.toHaveProperty(key);
  },
);

test("the app uses the scene life cycle", () => {
  expect(readPlist("Doorsill/Info.plist")).toHaveProperty(
    "UIApplicationSceneManifest",
  );
});

test("the history is included in backups", () => {
  expect(
    readPlist("Doorsill/Info.plist").RCTAsyncStorageExcludeFromBackup,
  ).toBe(false);
});

test("the root view has the app's background color", () => {
  const argb = readPlist("Doorsill/Info.plist").RCTRootViewBackgroundColor;
  expect(`#${argb.toString(16).slice(2)}`).toBe(palette.base);
});

test("the privacy manifest declares that nothing is collected", () => {
  expect(readPlist("Doorsill/PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test("autolinking finds the module", () => {
  const { modules } = JSON.parse(
    runTool(
      "expo-modules-autolinking",
      ["resolve", "--platform", "apple", "--json"],
      projectDirectory,
    ),
  );
  expect(
    modules.find(({ packageName }) => packageName === "screen-time"),
  ).toMatchObject({
    pods: [{ podName: "DoorsillScreenTime" }],
    modules: [{ class: "ScreenTimeModule" }],
  });
});
