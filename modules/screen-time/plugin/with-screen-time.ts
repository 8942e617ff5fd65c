import { PBXNativeTarget, XcodeProject } from "@bacons/xcode";
import { build as serializeProject } from "@bacons/xcode/json";
import type { ExpoConfig } from "expo/config";
import {
  IOSConfig,
  withEntitlementsPlist,
  withFinalizedMod,
  withPlugins,
} from "expo/config-plugins";
import { writeFileSync } from "node:fs";

/** Relative to the generated `ios` directory. */
const SHARED_SOURCE_DIRECTORY = "../modules/screen-time/src/shared";

/** The module's files that each extension compiles too. The extensions link no pods. */
const SHARED_SOURCES: Record<string, string[]> = {
  DoorsillMonitor: ["AppGroupFile.swift", "LockPlan.swift", "Shields.swift"],
  DoorsillShieldAction: ["AppGroupFile.swift", "UnlockRequest.swift"],
};

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** Runs after the extensions exist. Makes them iPhone only and adds their shared sources. */
function configureTargets(config: ExpoConfig): ExpoConfig {
  return withFinalizedMod(config, [
    "ios",
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(
        modConfig.modRequest.projectRoot,
      );
      const project = XcodeProject.open(projectPath);
      const { targets, mainGroup } = project.rootObject.props;

      for (const target of targets.filter((candidate) =>
        PBXNativeTarget.is(candidate),
      )) {
        target.setBuildSetting("TARGETED_DEVICE_FAMILY", "1");
        const sourcesPhase = target.getSourcesBuildPhase();
        for (const fileName of SHARED_SOURCES[target.props.name] ?? []) {
          const path = `${SHARED_SOURCE_DIRECTORY}/${fileName}`;
          if (
            sourcesPhase
              .getFileReferences()
              .some((file) => file.props.path === path)
          )
            continue;
          sourcesPhase.createFile({
            fileRef: mainGroup.createFile({ path, sourceTree: "SOURCE_ROOT" }),
          });
        }
      }
      writeFileSync(projectPath, serializeProject(project.toJSON()));
      return modConfig;
    },
  ]);
}

/** Adds the three extensions in `targets` to the Xcode project. */
export default function withScreenTime(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [
    removePushEntitlement,
    "@bacons/apple-targets",
    configureTargets,
  ]);
}
