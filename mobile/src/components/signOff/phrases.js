const FOR_PATIENT_CARE = {
  approve: ["Safe and confident.", "Good communication.", "Keep practising."],
  reject: [
    "Needs more detail.",
    "I did not see this.",
    "The role is wrong.",
    "Not safe yet. Repeat it with me.",
  ],
};

const PHRASES = {
  skill_demonstration: FOR_PATIENT_CARE,
  patient_contact: FOR_PATIENT_CARE,
  journal: {
    approve: ["A thoughtful reflection.", "Let's talk about this."],
    reject: ["Needs more detail.", "Say what you would do differently.", "Remove the patient's details."],
  },
  evaluation: {
    approve: ["On track.", "Let's talk about this."],
    reject: ["Ask me again when we have met."],
  },
  shift: {
    approve: ["Punctual and prepared.", "Worked well with the team."],
    reject: ["The times are wrong.", "The date is wrong.", "I did not supervise this shift."],
  },
};

/**
 * The one-tap comments that suit a record and a decision.
 * @param {{ recordType: string, type?: string }} record
 * @param {"approve" | "reject"} decision
 * @returns {string[]}
 */
export function phrasesFor({ recordType, type }, decision) {
  return PHRASES[recordType === "shift" ? "shift" : type][decision];
}
