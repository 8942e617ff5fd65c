// The behaviour examples are set in New York. Jest's workers inherit this value.
process.env.TZ = "America/New_York";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@reduxjs",
  "immer",
  "react-redux",
  "react-error-boundary",
  "standard-navigation",
];

module.exports = {
  preset: "jest-expo/ios",
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
  ],
};
