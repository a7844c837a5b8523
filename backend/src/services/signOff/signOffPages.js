import { withNames } from "../records/review.service.js";

/**
 * Reads a page of sign-offs. Each has `signed`, the content that it was made on with its names, or `null`
 * where the server does not have that.
 * @param {import("../../db/database.js").Database} db
 * @param {(page: object) => Promise<object[]>} list
 * @param {import("../../db/signOff/signOffs.queries.js").Page} page
 * @returns {Promise<{ signOffs: object[], next: string | null }>}
 */
export async function readSignOffPage(db, list, { after, limit }) {
  const found = await list({ after, limit: limit + 1 });
  const rows = found.slice(0, limit).map((row) => ({ ...row, answers: JSON.parse(row.answers) ?? {} }));
  const known = rows.filter(({ content }) => content);
  const named = await withNames(
    db,
    known.map(({ recordType, studentId, content, answers }) => ({
      recordType,
      copy: { ...JSON.parse(content), studentId },
      signOffs: [{ answers }],
    })),
  );
  const contents = new Map(known.map(({ id }, at) => [id, named[at]]));
  const last = found.length > limit && rows.at(-1);
  return {
    signOffs: rows.map(({ content: _json, ...signOff }) => ({
      ...signOff,
      signed: contents.get(signOff.id) ?? null,
    })),
    next: last ? [last.checkedAt, last.id].join("~") : null,
  };
}
