// Each map goes from the value on the wire to the words that people see.

export const ENTRY_TYPES = {
  skill_demonstration: "Skill demonstration",
  patient_contact: "Patient contact",
  journal: "Journal",
  evaluation: "Evaluation",
};

export const ENTRY_ROLES = { observed: "Observed", assisted: "Assisted", performed: "Performed" };

export const AGE_BANDS = {
  neonate: "Under 1 month",
  infant: "1 to 11 months",
  child: "1 to 12 years",
  adolescent: "13 to 17",
  adult: "18 to 64",
  older_adult: "65 and over",
};

export const SEXES = { female: "Female", male: "Male", other: "Other", unknown: "Unknown" };

export const STATUSES = {
  draft: "Draft",
  submitted: "Submitted",
  signed_pending: "Signed, awaiting verification",
  verified: "Verified",
  rejected: "Rejected",
};

export const DECISIONS = { approve: "Approved", reject: "Rejected" };

/** A sign-off that came after its record had moved on, and whose PIN was not found wrong. */
export const LATE_SIGN_OFFS = {
  too_late: "Too late",
  unchecked: "Too late, PIN not checked",
  counts_twice: "Restored, but would count twice",
};

/** Why a sign-off did not count. */
export const SIGN_OFF_FAILURES = {
  wrong_pin: "Wrong PIN",
  pin_changed: "Old PIN",
  sitting_disowned: "Disowned",
  ...LATE_SIGN_OFFS,
  // One by e-mail that is still open, and then each way in which it can end unconfirmed.
  awaiting: "Not confirmed yet",
  replaced: "Replaced by another request",
  decided: "Decided another way",
  withdrawn: "Taken back",
  changed: "Corrected since",
  declined: "Address declined",
  denied: "Denied by the signer",
  expired: "Link ran out",
};

/** What a request to sign by e-mail waits for. */
export const AWAITING_STATES = {
  unapproved: "The coordinator has yet to approve this address",
  mailed: "A link to confirm has been mailed",
  undeliverable: "Mail to this address could not be delivered",
};

export const SITE_TYPES = {
  hospital: "Hospital",
  pharmacy: "Pharmacy",
  ambulance: "Ambulance",
  clinic: "Clinic",
  lab: "Lab",
  other: "Other",
};

export const STAFF_ROLES = { preceptor: "Preceptor", instructor: "Instructor", coordinator: "Coordinator" };

export const UNKNOWN_ACCOUNT_MESSAGE = "Your program has not created this login";

/**
 * The words for a value. One that a later server brought is shown as it came.
 * @param {Record<string, string>} vocabulary
 * @param {string} value
 * @returns {string}
 */
export const inWords = (vocabulary, value) => vocabulary[value] ?? value.replaceAll("_", " ");
