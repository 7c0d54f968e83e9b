// expo-router's testing library replaces Reanimated with this mock, which recreates shared values on each
// render. The real module runs in Jest on fake timers, so the mock is redirected to it.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// jest-expo's stub of the ExpoUI native module lacks the function that its Android `Host` calls on mount.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      Object.assign(expo.requireNativeModule(name), name === "ExpoUI" && { getMaterialColors: () => ({}) }),
  };
});
