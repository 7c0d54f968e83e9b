import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { AppProviders, type HostProps } from "./AppProviders";

const routeContext = require.context("../app");

/** The whole app. An entry point supplies what it needs from its host. */
export function App(props: HostProps): ReactElement {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
