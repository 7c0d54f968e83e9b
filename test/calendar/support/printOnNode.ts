import { computeSampleResults } from "./sampleResults";

const hostOffsetMinutes = -new Date(2027, 0, 1).getTimezoneOffset();

console.log(JSON.stringify({ hostOffsetMinutes, results: computeSampleResults() }));
