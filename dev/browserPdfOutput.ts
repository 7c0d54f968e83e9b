import type { PdfOutput } from "@/services/types";
export const browserPdfOutput = {} as PdfOutput;
