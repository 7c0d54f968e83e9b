const sharedOptions = {
  resolver: "react-native-worklets/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  moduleNameMapper: {
    "^@/assets/(.*)$": "<rootDir>/assets/$1",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
};

module.exports = {
  projects: [
    // Platform-independent tests (.test.ts) run once; screen tests (.test.tsx) run on both presets.
    { ...sharedOptions, preset: "jest-expo/ios", testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"] },
    { ...sharedOptions, preset: "jest-expo/android", testMatch: ["<rootDir>/test/**/*.test.tsx"] },
  ],
};
