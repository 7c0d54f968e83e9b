import { computeSampleResults } from "./sampleResults";

declare function print(text: string): void;

print(JSON.stringify(computeSampleResults()));
