module.exports = {
  testEnvironment: "node",
  roots: ["<rootDir>/test/reference"],
  testMatch: ["**/*.reference.ts"],
  globalSetup: "<rootDir>/test/reference/support/globalSetup.ts",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  // Without this, every use of Math is a slow lookup through the sandbox's global object.
  sandboxInjectedGlobals: ["Math"],
  testTimeout: 300_000,
};
