/**
 * Groups entries with their corrected copies, the copies of those, and so on. Only one of a group counts.
 * A link that names nothing of the same student's is ignored.
 * @template {{ id: string, studentId?: string, originalId?: string | null }} Entry
 * @param {Map<string, Entry>} entries by id
 * @returns {Map<string, Entry[]>} the group of each entry that is in one
 */
export function copyFamilies(entries) {
  const families = new Map();
  for (const copy of entries.values()) {
    const original = entries.get(copy.originalId);
    if (!original || original === copy || original.studentId !== copy.studentId) continue;
    const [smaller, larger] = [copy, original]
      .map((entry) => families.get(entry.id) ?? [entry])
      .sort((one, other) => one.length - other.length);
    if (smaller === larger) continue;
    families.set(larger[0].id, larger);
    for (const entry of smaller) {
      larger.push(entry);
      families.set(entry.id, larger);
    }
  }
  return families;
}
