const reactNativeConfig = require("@react-native/eslint-config/flat");
const {
  createTypeScriptImportResolver,
} = require("eslint-import-resolver-typescript");
const importX = require("eslint-plugin-import-x");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const SHARED_LAYERS = ["atoms", "components", "core", "models", "theme"].map(
  (layer) => `./src/${layer}`,
);

const NATIVE_ONLY_LIBRARIES = [
  "@dr.pogodin/react-native-fs",
  "@notifee/*",
  "@react-native-async-storage/*",
  "@react-native-community/netinfo",
  "@react-native-firebase/*",
  "react-native-config",
  "react-native-localize",
  "react-native-sound",
  "react-native-sqlite-storage",
];

const MISSING_IN_HERMES = [
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { property: "toSorted" },
].map((entry) => ({ ...entry, message: "Hermes does not implement it." }));

module.exports = [
  { ignores: ["**/build/", "**/.venv/", "**/vendor/", "src/generated/"] },
  ...reactNativeConfig,
  {
    plugins: { "import-x": importX, "simple-import-sort": simpleImportSort },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "ft-flow/define-flow-type": "off",
      "ft-flow/use-flow-type": "off",
      "no-void": ["error", { allowAsStatement: true }],
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./src", from: "./dev" },
            { target: SHARED_LAYERS, from: "./src/features" },
            {
              target: [...SHARED_LAYERS, "./src/features"],
              from: ["./src/app", "./src/navigation"],
            },
          ],
        },
      ],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/core/platform/phone/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [{ name: "date-fns", message: "Import a subpath." }],
          patterns: [
            {
              group: NATIVE_ONLY_LIBRARIES,
              message: "Only src/core/platform/phone imports this library.",
            },
          ],
        },
      ],
    },
  },
];
