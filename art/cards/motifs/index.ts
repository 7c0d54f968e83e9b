export * from "./animals";
export * from "./curves";
export * from "./landscape";
export * from "./patterns";
