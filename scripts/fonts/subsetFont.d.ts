// subset-font ships no type declarations.
declare module "subset-font" {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: { targetFormat: "sfnt"; keepFeatures: string[]; preserveNameIds: number[] },
  ): Promise<Buffer>;
}
