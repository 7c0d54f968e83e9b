/** Prints the figures of the accuracy table in docs/calendar.md, and returns the largest absolute error. */
export function reportMaxError(label: string, errors: number[]): number {
  const maxError = errors.reduce((max, error) => Math.max(max, Math.abs(error)), 0);
  process.stdout.write(`${label}: maximum ${maxError.toPrecision(3)} in ${errors.length} values\n`);
  return maxError;
}
