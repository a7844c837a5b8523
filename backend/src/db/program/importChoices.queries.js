/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ programId: string, kind: string, layout: string }} Key `layout` stands for a file's headings */

/**
 * How a program last chose to read files of one layout.
 * @param {Database} db
 * @param {Key} key
 * @returns {Promise<object | undefined>}
 */
export async function findImportChoices(db, key) {
  const row = await db("importChoices").where(key).first("choices");
  return row && JSON.parse(row.choices);
}

/**
 * Remembers how to read files of one layout.
 * @param {Database} trx
 * @param {Key} key
 * @param {object} choices
 */
export async function saveImportChoices(trx, key, choices) {
  await trx("importChoices")
    .insert({ ...key, choices: JSON.stringify(choices) })
    .onConflict(Object.keys(key))
    .merge();
}
