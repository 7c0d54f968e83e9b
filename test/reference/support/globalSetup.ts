import { getReferenceDirectory } from "./tables";

/** Stops the run with one message if REFERENCE_DATA_DIRECTORY is unset. */
export default function checkReferenceDirectory(): void {
  getReferenceDirectory();
}
