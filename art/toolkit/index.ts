export * from "./brushes";
export * from "./geometry";
export * from "./palette";
export * from "./picture";
export * from "./random";
export * from "./scenery";
