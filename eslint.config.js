const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const FEATURES = [
  "shell",
  "explore",
  "sheet",
  "today",
  "moon",
  "terms",
  "sky",
  "diary",
  "cards",
  "archive",
  "pdf",
  "licenses",
  "settings",
  "widgets",
];

/** Each entry may import only from the entries after it. */
const LAYERS = [["app"], FEATURES, ["ui", "storage", "content", "services"], ["calendar"], ["astronomy"]];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  { ignores: ["android", "ios", "dist", "output", ".expo"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./art"] }] },
      ],
    },
  },
  {
    files: ["src/calendar/**", "src/astronomy/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-*/*"] },
      ],
    },
  },
]);
