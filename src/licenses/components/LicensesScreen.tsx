import type { ReactElement } from "react";
import { z } from "zod";
import { NavigationBar } from "@/ui/NavigationBar";
import { NotFoundScreen } from "@/ui/NoticeScreen";
import { Screen } from "@/ui/Screen";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { findLicenseEntry } from "../licenseData";
import { LicenseDetail } from "./LicenseDetail";
import { LicenseList } from "./LicenseList";

/** The list of licences, or with a `name` parameter, that entry's text. */
export function LicensesScreen(): ReactElement {
  const name = useRouteParameter("name", z.string());
  const entry = name === undefined ? undefined : findLicenseEntry(name);
  if (name !== undefined && !entry) return <NotFoundScreen />;
  return (
    <Screen>
      <NavigationBar />
      {entry ? <LicenseDetail entry={entry} /> : <LicenseList />}
    </Screen>
  );
}
