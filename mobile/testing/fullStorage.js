/**
 * Leaves a phone's database no room for an entry or an autosave, until the function that it gives is called.
 * @param {(sql: string) => Promise<unknown>} run
 * @returns {Promise<() => Promise<unknown>>}
 */
export async function fillStorage(run) {
  // A row could still fit in a page that is partly empty, so each is made to need a new one.
  await run("CREATE TABLE padding (bytes)");
  for (const table of ["entries", "scratch"]) {
    await run(`CREATE TRIGGER pad_${table} BEFORE INSERT ON ${table}
      BEGIN INSERT INTO padding VALUES (zeroblob(65536)); END`);
  }
  await run("VACUUM");
  // SQLite takes this as "no more pages than there are now".
  await run("PRAGMA max_page_count = 1");
  return () => run("PRAGMA max_page_count = 100000");
}
