import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dependencies } from "../../package.json";
import { getStandardTerms, readLicenseFile, type Notice } from "./notice";

const PACKAGE_DIRECTORY = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;

/** Packages that are published without a licence file, and the package that has their publisher's. */
const LICENSE_OWNERS = [
  { pattern: /^(@expo\/|expo-)/, directory: "node_modules/expo" },
  { pattern: /^(@react-native\/|metro-)/, directory: "node_modules/react-native" },
];

/** Lists the packages with code in a release bundle. The dependency tree would add hundreds of build tools. */
function listBundledDirectories(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), "licenses-"));
  try {
    execFileSync(
      "npx",
      ["expo", "export", "--no-bytecode", "--source-maps", "--output-dir", outputDirectory],
      {
        env: { ...process.env, APP_VARIANT: "production", EXPO_OFFLINE: "1" },
      },
    );
    return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
      .filter((path) => path.endsWith(".map"))
      .flatMap((path): string[] => JSON.parse(readFileSync(join(outputDirectory, path), "utf8")).sources)
      .flatMap((sourcePath) => sourcePath.match(PACKAGE_DIRECTORY)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findLicenseFile(directory: string): string | undefined {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  return fileName && join(directory, fileName);
}

function readPackageNotice(directory: string): Notice {
  const { name, license, author } = JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
  const owner = LICENSE_OWNERS.find(({ pattern }) => pattern.test(name));
  const licensePath = findLicenseFile(directory) ?? (owner && findLicenseFile(owner.directory));
  if (licensePath) return { name, caption: license, ...readLicenseFile(licensePath) };
  if (typeof author !== "string") throw new Error(`${directory} has neither a licence file nor an author`);
  return { name, caption: license, copyright: `Copyright (c) ${author}`, terms: getStandardTerms(license) };
}

/** Lists the bundled packages and the direct dependencies, some of which ship only native code. */
export function listPackageNotices(): Notice[] {
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const notices = [...new Set([...listBundledDirectories(), ...directDirectories])].map(readPackageNotice);
  // A package can be installed in several versions.
  return [...new Map(notices.map((notice) => [notice.name, notice])).values()];
}
