import {
  answerFacts,
  fieldCell,
  LATER_FIELDS,
  namesOf,
  shiftHours,
  shownSignedAt,
  SITE_TYPES,
  STATUSES,
  writtenDate,
  writtenTime,
} from "@practicum-logbook/domain";

const CHANNELS = { device: "Student's phone", online: "Online" };

const asWritten = (stamp) => `${writtenDate(stamp)} ${writtenTime(stamp)}`;

const recordReader =
  (recordType) =>
  (copy, { labels, placements, skills, wallClock }) => {
    const record = JSON.parse(copy);
    record.recordType = recordType;
    Object.assign(record, namesOf(record, labels));
    const signOff = record.signOffs.find(
      ({ id, disownedAt }) => id === record.history.at(-1).signOffId && !disownedAt,
    );
    const signedAt = signOff && asWritten(wallClock(shownSignedAt(signOff, record)));
    return {
      record,
      signOff,
      signedAt,
      placement: placements.get(record.placementId),
      skill: skills.get(record.skillId),
    };
  };

/**
 * For the reports whose rows come from the database as JSON, how one is read.
 * @type {Record<string, (json: string, names: object) => object>}
 */
export const READER_OF = {
  entries: recordReader("entry"),
  attendance: recordReader("shift"),
  audit: (event) => JSON.parse(event),
};

const fieldOf = (name) => (row) => fieldCell(row.record, name);

const recordCells = (recordType) => ({
  site: ({ placement }) => placement?.siteName,
  siteType: ({ placement }) => SITE_TYPES[placement?.siteType],
  status: ({ record }) => STATUSES[record.status],
  signedBy: ({ signOff }) => signOff?.preceptorName,
  channel: ({ signOff }) => CHANNELS[signOff?.channel],
  comment: ({ signOff }) => signOff?.comment,
  recordId: ({ record }) => record.id,
  answers: ({ signOff, record }) =>
    signOff?.answers &&
    answerFacts(signOff, record.questions)
      .map(({ label, words }) => `${label}: ${words}`)
      .join("; "),
  ...Object.fromEntries(LATER_FIELDS[recordType].map((name) => [name, fieldOf(name)])),
});

/**
 * For the reports of records, how a column is worked out from a row. Any other column is the row's own field.
 * @type {Record<string, Record<string, (row: object) => unknown>>}
 */
export const CELLS_OF = {
  entries: {
    ...recordCells("entry"),
    date: ({ record }) => writtenDate(record.occurredAt),
    time: ({ record }) => writtenTime(record.occurredAt),
    type: fieldOf("type"),
    skillCode: ({ skill }) => skill?.code,
    skill: ({ skill }) => skill?.title,
    role: fieldOf("role"),
    patientAge: fieldOf("patientAgeBand"),
    patientSex: fieldOf("patientSex"),
    narrative: ({ record }) => record.narrative,
    photos: ({ record }) => record.photoIds.length,
    score: ({ record }) => record.score,
  },
  attendance: {
    ...recordCells("shift"),
    date: ({ record }) => writtenDate(record.start),
    start: ({ record }) => asWritten(record.start),
    end: ({ record }) => asWritten(record.end),
    hours: ({ record }) => shiftHours(record),
    absenceReason: ({ record }) => record.absenceReason,
  },
};
