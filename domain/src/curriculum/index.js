export * from "./advice.js";
export * from "./attention.js";
export * from "./describe.js";
export * from "./goals.js";
export { countsLabWork, coversSkill } from "./rules.js";
export * from "./standing.js";
export * from "./vocabulary.js";
export * from "./work.js";
