const defineTarget = require("../define-target");

module.exports = defineTarget({
  type: "shield-action",
  name: "DoorsillShieldAction",
  bundleIdentifier: ".shield-action",
});
