/** @typedef {{ to: string, subject: string, text: string }} Mail */

const NEXT_STEPS = {
  student: () => [
    "Open the Practicum Logbook app on your phone and sign in with this e-mail address. Your program will tell you where to get the app.",
    "After the first sign-in it works with no signal.",
  ],
  preceptor: (site) => [
    `To sign students' work on their phones you need a 6-digit PIN. Choose it here:\n${site}/pin`,
    `You can also review their work online:\n${site}/review`,
  ],
  instructor: (site) => [
    `See your class and review their work here:\n${site}/`,
    `To sign on a student's phone you need a 6-digit PIN. Choose it here:\n${site}/pin`,
  ],
  coordinator: (site) => [`Run the program here:\n${site}/`],
};

/**
 * The mail that tells someone of their login.
 * @param {import("../../context.js").Context} context
 * @param {{ name: string }} program
 * @param {{ name: string, email: string, role: string }} person
 * @returns {Mail}
 */
export function invitationMail({ settings }, program, { name, email, role }) {
  const paragraphs = [
    `Hello ${name},`,
    `${program.name} has made you a login for Practicum Logbook.`,
    ...NEXT_STEPS[role](`${settings.publicUrl}/site`),
    `There is no password. Each time you sign in, we send a code to ${email}.`,
  ];
  return {
    to: email,
    subject: `Your Practicum Logbook login for ${program.name}`,
    text: paragraphs.join("\n\n"),
  };
}

/**
 * The mail that tells an address that it has lost its login, so that nobody's is taken over unseen.
 * @param {{ name: string }} program
 * @param {{ email: string }} person as they were
 * @param {{ name: string }} coordinator
 * @returns {Mail}
 */
export function movedLoginMail(program, { email }, coordinator) {
  return {
    to: email,
    subject: `Your Practicum Logbook login for ${program.name} has moved`,
    text:
      `${coordinator.name} has moved the login for ${email} to another address.\n\n` +
      `If it was yours and you did not expect this, tell ${program.name}.`,
  };
}
