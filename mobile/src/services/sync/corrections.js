import {
  asWritten,
  differingFields,
  hashContent,
  missedEdits,
  sameContent,
  wentOnFrom,
} from "@practicum-logbook/domain";

// Staff may correct a restored server's earlier version of an entry, which the phone has since gone on from.

const recordType = "entry";

const withFields = (content, fields, source) => ({
  ...content,
  ...Object.fromEntries(fields.map((name) => [name, source[name]])),
});

async function findByHash({ crypto, studentId }, contents, hash) {
  for (const content of contents) {
    if ((await hashContent(crypto, recordType, studentId, content)) === hash) return content;
  }
  return null;
}

// All that the server lacks of the phone's version came from an earlier correction.
const studentWroteNothing = ({ mine, sealed, hasWritten, theirs: { copy } }) =>
  Boolean(sealed) &&
  !hasWritten &&
  mine.status !== "draft" &&
  sameContent(recordType, mine, sealed) &&
  wentOnFrom(copy, asWritten(mine)) &&
  missedEdits(copy.sealed, sealed).length === 0;

/**
 * Makes, in the phone's entry, the corrections that it has not seen.
 * @param {import("../phone.js").Phone} phone
 * @param {object} sides as unsealedWork.js loads them
 * @param {{ at: string, fields: string[], before: string, writtenAt: string }[]} corrections from `/sync/compare`
 * @returns {Promise<object | null>} `null` if the server has other news, or the student changed a corrected field too
 */
export async function withCorrections(phone, sides, corrections) {
  const { mine, theirs, builtOn, ownVersions, hasUnseenEdit } = sides;
  const unseen = corrections.filter(({ at }) => at > builtOn);
  if (unseen.length === 0) return null;
  const [{ before, writtenAt }] = unseen;
  const own = await findByHash(phone, ownVersions, before);
  if (!own && (writtenAt > builtOn || hasUnseenEdit)) return null;

  const fields = unseen.flatMap((correction) => correction.fields);
  // If the student left those fields alone, putting their values back gives the version that was corrected.
  const base = own ?? (await findByHash(phone, [withFields(theirs.copy, fields, mine)], before));
  const changedHere = base ? differingFields(recordType, mine, base) : fields;
  const corrected = withFields(mine, fields, theirs.copy);
  const isContested = differingFields(recordType, mine, corrected).some((name) => changedHere.includes(name));
  return isContested && !studentWroteNothing(sides) ? null : corrected;
}
