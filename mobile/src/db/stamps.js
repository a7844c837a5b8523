/**
 * Makes a costly read give its last result again until what it depends on changes. Callers share that result,
 * so they must not change it.
 * @template T
 * @param {"reference" | "verified"} subject the reference data; or that, the skills and all verified records
 * @param {(tx: import("./connection.js").Sql) => Promise<T>} read
 * @returns {(tx: import("./connection.js").Sql, stamp?: string) => Promise<T>} give it the subject's `stamp` if
 *   that was just read, to save a query
 */
export function keptUntilChanged(subject, read) {
  const keptByConnection = new WeakMap();
  return async (tx, stamp) => {
    stamp ??= (await tx.get("SELECT stamp FROM stamps WHERE subject = ?", [subject])).stamp;
    if (keptByConnection.get(tx)?.stamp !== stamp) keptByConnection.set(tx, { stamp, value: await read(tx) });
    return keptByConnection.get(tx).value;
  };
}
