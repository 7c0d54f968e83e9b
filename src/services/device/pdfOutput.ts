import type { PdfOutput } from "../types";
export const devicePdfOutput = {} as PdfOutput;
