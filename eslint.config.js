const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Top to bottom. Each layer may import only from the layers after it. */
const LAYERS = [
  "./index.ts",
  "./app",
  "./components/organisms",
  "./components/molecules",
  "./components/atoms",
  "./hooks",
  "./contexts",
  "./store",
  "./services",
  "./modules",
  "./lib",
  "./constants",
];
const TOOLING_DIRECTORIES = ["./bench", "./dev", "./scripts", "./test"];

const importZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
  message: "Shipped code imports only from lower layers.",
}));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "test-results"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
    },
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            "internal",
            ["parent", "sibling", "index"],
          ],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["lib/**", "constants/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "@react*", "expo*", "@expo*"] },
      ],
    },
  },
]);
