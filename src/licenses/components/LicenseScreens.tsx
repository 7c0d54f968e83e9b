import type { ReactElement } from "react";
import { z } from "zod";
import { NavigationBar } from "@/ui/NavigationBar";
import { NotFoundScreen } from "@/ui/NoticeScreen";
import { Screen } from "@/ui/Screen";
import { useRouteParameter } from "@/ui/useRouteParameter";
import { findLicenseEntry } from "../licenseData";
import { LicenseDetail } from "./LicenseDetail";
import { LicenseList } from "./LicenseList";

export function LicenseListScreen(): ReactElement {
  return (
    <Screen>
      <NavigationBar />
      <LicenseList />
    </Screen>
  );
}

export function LicenseDetailScreen(): ReactElement {
  const entry = useRouteParameter("name", z.string().transform(findLicenseEntry));
  if (!entry) return <NotFoundScreen />;
  return (
    <Screen>
      <NavigationBar />
      <LicenseDetail entry={entry} />
    </Screen>
  );
}
