import { useEffect, useRef, useState } from "react";
import { useServices } from "@/services/ServicesContext";
import { exportPdf, type ExportProgress, type ExportSummary } from "../exportPdf";

export type ExportState =
  | { status: "idle" | "failed" }
  | { status: "running"; progress: ExportProgress }
  | { status: "finished"; summary: ExportSummary };

export interface PdfExport {
  state: ExportState;
  start: (dates: string[]) => void;
  /** Cancels a running export, and clears the result of an earlier one. */
  reset: () => void;
}

/** Runs one export at a time, and cancels it when the screen closes. */
export function usePdfExport(): PdfExport {
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function start(dates: string[]): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState: ExportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    const onProgress = (progress: ExportProgress): void => updateState({ status: "running", progress });

    onProgress({ step: "preparing", fraction: 0 });
    exportPdf(services, dates, { signal, onProgress }).then(
      (summary) => updateState({ status: "finished", summary }),
      () => updateState({ status: "failed" }),
    );
  }

  function reset(): void {
    controllerRef.current?.abort();
    setState({ status: "idle" });
  }

  return { state, start, reset };
}
