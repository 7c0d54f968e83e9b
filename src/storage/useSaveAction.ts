import { useState } from "react";

export interface SaveAction {
  isSaving: boolean;
  hasFailed: boolean;
  /** Runs `write` and resolves to whether it succeeded. */
  run: (write: () => Promise<unknown>) => Promise<boolean>;
}

/** Tracks a write, so that the screen can disable its controls and show a failure. */
export function useSaveAction(): SaveAction {
  const [status, setStatus] = useState<"idle" | "saving" | "failed">("idle");
  const [run] = useState<SaveAction["run"]>(() => async (write: () => Promise<unknown>) => {
    setStatus("saving");
    const isSaved = await write().then(
      () => true,
      () => false,
    );
    setStatus(isSaved ? "idle" : "failed");
    return isSaved;
  });
  return { isSaving: status === "saving", hasFailed: status === "failed", run };
}
