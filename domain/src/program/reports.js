import { LATER_FIELDS } from "../records/content.js";
import { KINDS } from "../kinds/index.js";

const STUDENT = { student: "Student", email: "E-mail", cohort: "Cohort" };
const PLACEMENT = { site: "Site", siteType: "Site type" };
const DECISION = {
  status: "Status",
  signedBy: "Signed by",
  signedAt: "Signed at",
  channel: "Signed where",
  comment: "Comment",
};
const LAPSED = { noLongerVerified: "Student's records undone since finishing" };

// Last, so that a spreadsheet which goes by the earlier columns' places keeps working.
const laterColumns = (recordType) => ({
  answers: "Answers",
  ...Object.fromEntries(LATER_FIELDS[recordType].map((name) => [name, KINDS[recordType].fields[name].label])),
});

const BY_STUDENT = ["cohortId", "studentId"];
const BY_PLACEMENT = ["placementId", "siteName"];
const BY_DATE = ["from", "to"];

/** Each report's filters, and its columns: a map from the name in `?columns=` to the heading in the file. */
export const REPORTS = {
  entries: {
    title: "Entries",
    filters: [...BY_STUDENT, ...BY_PLACEMENT, ...BY_DATE, "status"],
    columns: {
      ...STUDENT,
      ...PLACEMENT,
      date: "Date",
      time: "Time",
      type: "Type",
      skillCode: "Skill code",
      skill: "Skill",
      role: "Role",
      patientAge: "Patient age",
      patientSex: "Patient sex",
      narrative: "Narrative",
      photos: "Photos",
      score: "Score",
      ...DECISION,
      recordId: "Record id",
      ...laterColumns("entry"),
    },
  },
  progress: {
    title: "Progress",
    filters: [...BY_STUDENT, ...BY_PLACEMENT, ...BY_DATE],
    columns: {
      ...STUDENT,
      category: "Category",
      skillCode: "Skill code",
      skill: "Skill",
      required: "Required",
      verified: "Verified",
      complete: "Complete",
      retired: "Retired",
      overallPercent: "Overall percent",
      skillListVersion: "Skill list version",
      credit: "Of which credit",
      ...LAPSED,
    },
  },
  requirements: {
    title: "Requirements",
    filters: BY_STUDENT,
    columns: {
      ...STUDENT,
      kind: "Kind",
      group: "Group",
      code: "Code",
      title: "Title",
      minimum: "Minimum",
      value: "Done",
      credit: "Of which credit",
      shortfall: "Short by",
      met: "Met",
      attempts: "Attempts",
      successRate: "Success percent",
      finished: "Finished on",
      skillListVersion: "Skill list version",
      ...LAPSED,
    },
  },
  attendance: {
    title: "Attendance",
    filters: [...BY_STUDENT, ...BY_PLACEMENT, ...BY_DATE, "status"],
    columns: {
      ...STUDENT,
      ...PLACEMENT,
      date: "Date",
      start: "Start",
      end: "End",
      hours: "Hours",
      absenceReason: "Absence reason",
      ...DECISION,
      recordId: "Record id",
      ...laterColumns("shift"),
    },
  },
  evaluations: {
    title: "Evaluations",
    filters: [...BY_STUDENT, ...BY_PLACEMENT, ...BY_DATE],
    columns: {
      ...STUDENT,
      site: PLACEMENT.site,
      date: "Date",
      about: "About",
      form: "Form",
      code: "Question code",
      question: "Question",
      answer: "Answer",
      level: "Level",
      flagged: "Flagged",
      signedBy: DECISION.signedBy,
      decision: "Decision",
      notCounted: "Not counted",
      recordId: "Record id",
    },
  },
  audit: {
    title: "Audit trail",
    filters: [...BY_STUDENT, ...BY_DATE],
    columns: {
      ...STUDENT,
      seq: "Number",
      serverAt: "Server time",
      at: "Device time",
      actorName: "By",
      deviceId: "Device",
      action: "Action",
      recordType: "Record type",
      recordId: "Record id",
      revision: "Revision",
      detail: "Detail",
      contentHash: "Content hash",
      hash: "Hash",
    },
  },
};

/** The statuses of the records that staff can see. */
export const STAFF_STATUSES = ["submitted", "verified", "rejected"];
