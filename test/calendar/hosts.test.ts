import { execFileSync } from "node:child_process";
import path from "node:path";

import { bundleScript } from "../../bench/bundle";
import { IS_HERMES_AVAILABLE, runOnHermes } from "../../bench/hermes";
import { computeSampleResults } from "./support/sampleResults";

const expectedResults = computeSampleResults();

describe("host time zone", () => {
  const script = bundleScript(path.join(__dirname, "support/printOnNode.ts"));

  it.each([
    ["UTC", 0],
    ["America/Los_Angeles", -480],
    ["Asia/Tokyo", 540],
  ])("gives the same results in %s", (timeZone, hostOffsetMinutes) => {
    const output = execFileSync(process.execPath, { input: script, env: { ...process.env, TZ: timeZone } });
    expect(JSON.parse(output.toString())).toEqual({ hostOffsetMinutes, results: expectedResults });
  });
});

(IS_HERMES_AVAILABLE ? describe : describe.skip)("Hermes", () => {
  it("gives the same results as Node", () => {
    const [output] = runOnHermes(path.join(__dirname, "support/printOnHermes.ts"), 1);
    expect(JSON.parse(output)).toEqual(expectedResults);
  });
});
