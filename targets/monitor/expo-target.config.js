const defineTarget = require("../define-target");

module.exports = defineTarget({
  type: "device-activity-monitor",
  name: "DoorsillMonitor",
  bundleIdentifier: ".monitor",
});
