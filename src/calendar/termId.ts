/** Formats the id of a numbered term, such as `micro-season-07`. */
export function formatTermId(
  prefix: "solar-term" | "micro-season" | "moon-day" | "lunar-month",
  termNumber: number,
): string {
  return `${prefix}-${String(termNumber).padStart(2, "0")}`;
}
