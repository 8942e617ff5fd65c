const defineTarget = require("../define-target");

module.exports = defineTarget({
  type: "shield-config",
  name: "DoorsillShieldConfiguration",
  bundleIdentifier: ".shield-configuration",
});
