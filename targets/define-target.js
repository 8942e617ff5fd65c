/**
 * Completes an extension's config with the app's entitlements and minimum iOS version.
 * `bundleIdentifier` must add exactly one component, which AppGroupFile.swift removes.
 *
 * @param {import("@bacons/apple-targets/app.plugin").Config} target
 * @returns {import("@bacons/apple-targets/app.plugin").ConfigFunction}
 */
module.exports = function defineTarget(target) {
  return ({ ios }) => ({
    ...target,
    displayName: "Doorsill",
    deploymentTarget: ios.deploymentTarget,
    entitlements: {
      "com.apple.developer.family-controls": true,
      "com.apple.security.application-groups":
        ios.entitlements["com.apple.security.application-groups"],
    },
  });
};
