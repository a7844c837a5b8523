export * from "./describe.js";
export * from "./vocabulary.js";
