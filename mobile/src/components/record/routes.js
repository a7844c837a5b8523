/** Where an entry or shift is shown. One in conflict opens on its two copies. */
export const detailRoute = ({ recordType, id, syncState }) =>
  syncState === "conflict" ? conflictRoute(id) : `/student/${recordType}/${id}`;

/** Where an entry or shift is edited. */
export const editRoute = ({ recordType, id }) => `/student/${recordType}/edit?id=${id}`;

/** Where the student chooses between two copies of a record. */
export const conflictRoute = (id) => `/student/conflict/${id}`;

/** Where a preceptor signs these records. */
export const signOffRoute = (ids) => `/student/sign-off?ids=${ids.join(",")}`;

/** Where a `skill` or a `requirement` is shown. A code is the program's own text, so it can't be part of a path. */
export const goalRoute = ({ skill, requirement }) =>
  skill ? `/student/skill/${skill.id}` : `/student/requirement?code=${encodeURIComponent(requirement.code)}`;
