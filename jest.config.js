function createProject(platform, testFilePattern) {
  // As in the app's bundles, components are compiled with React Compiler.
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/**/${testFilePattern}`],
    roots: ["<rootDir>/src", "<rootDir>/test"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["<rootDir>/test/support/setup.ts"],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    moduleNameMapper: {
      "^@/assets/(.*)$": "<rootDir>/assets/$1",
      "^@/(.*)$": "<rootDir>/src/$1",
    },
  };
}

module.exports = {
  // The first screen test of a file also compiles the app when the transform cache is empty.
  testTimeout: 120_000,
  // The default leaves one core idle, which runs the files in sequence on a machine with two.
  maxWorkers: "100%",
  // Platform-independent tests (.test.ts) run once; screen tests (.test.tsx) run on both presets.
  projects: [createProject("ios", "*.test.{ts,tsx}"), createProject("android", "*.test.tsx")],
};
