import { STAFF_ROLES } from "../vocabulary.js";

// The groups of roles that the server guards its routes by, and the site its pages.

export const STUDENTS = ["student"];
export const STAFF = Object.keys(STAFF_ROLES);
export const FACULTY = ["instructor", "coordinator"];
export const COORDINATORS = ["coordinator"];
export const EVERYONE = [...STUDENTS, ...STAFF];
