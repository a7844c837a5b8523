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

const serverHasWriting = (version, { sealed, theirs: { copy } }) =>
  wentOnFrom(copy, asWritten(version)) && missedEdits(copy.sealed, sealed).length === 0;

// Staff corrected the version that the phone's sealed copy is a redaction of.
const correctedWhatIsSealed = (sides) =>
  Boolean(sides.sealed?.redactions) &&
  sides.ownVersions.includes(sides.sealed) &&
  !sides.hasUnseenEdit &&
  serverHasWriting(sides.sealed, sides);

// All that the server lacks of the phone's version came from an earlier correction.
function studentWroteNothing(sides) {
  const { mine, sealed, hasWritten } = sides;
  if (!sealed || hasWritten || mine.status === "draft") return false;
  return sameContent(recordType, mine, sealed) && serverHasWriting(mine, sides);
}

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
  if (!before && !correctedWhatIsSealed(sides)) return null;
  const own = before ? await findByHash(phone, ownVersions, before) : sides.sealed;
  if (!own && (writtenAt > builtOn || hasUnseenEdit)) return null;

  const fields = unseen.flatMap((correction) => correction.fields);
  // If the student left those fields alone, putting their values back gives the version that was corrected.
  const base = own ?? (await findByHash(phone, [withFields(theirs.copy, fields, mine)], before));
  const changedHere = base ? differingFields(recordType, mine, base) : fields;
  const changedThere = base ? differingFields(recordType, theirs.copy, base) : fields;
  const inForce = fields.filter((name) => changedThere.includes(name));
  const corrected = withFields(mine, inForce, theirs.copy);
  const isContested = differingFields(recordType, mine, corrected).some((name) => changedHere.includes(name));
  return isContested && !studentWroteNothing(sides) ? null : corrected;
}
