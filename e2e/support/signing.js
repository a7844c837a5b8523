import { MINUTE, SIGNATURE_BOX, toStamp } from "@practicum-logbook/domain";
import { SIGNATURE_STROKES } from "@practicum-logbook/domain/testing";

export const PIN_FIELD = "Your 6-digit PIN";
export const AWAITING = "Signed, awaiting verification";
export const HAND_BACK = "Hand the phone back";

/**
 * One of a test program's preceptors, with the `name` that the app shows and a `wrongPin`.
 * @param {object} program
 * @param {number} [index]
 * @returns {Promise<{ id: string, email: string, name: string, pin: string, wrongPin: string }>}
 */
export async function preceptorOf(program, index = 0) {
  const preceptor = program.preceptors[index];
  const { name } = (await program.as(program.student)).preceptors.find(({ id }) => id === preceptor.id);
  return { ...preceptor, name, wrongPin: preceptor.pin.replace(/^./, (digit) => (Number(digit) + 1) % 10) };
}

/**
 * Signs on the pad with the mouse.
 * @param {ReturnType<typeof import("./phone.js").phoneIn>} phone
 * @param {{ x: number, y: number }[]} [points] in the units of a signature
 */
export async function drawSignature({ page }, points = SIGNATURE_STROKES[0]) {
  const pad = page.getByRole("img", { name: /^Signature pad/ });
  await pad.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const box = await pad.boundingBox();
  const scale = box.width / SIGNATURE_BOX.width;
  const moveTo = ({ x, y }) => page.mouse.move(box.x + x * scale, box.y + y * scale);
  await moveTo(points[0]);
  await page.mouse.down();
  for (const point of points.slice(1)) await moveTo(point);
  await page.mouse.up();
}

/** Goes past the list of items, unless the sitting on screen is past it or has only one. */
export async function toSignStep(phone) {
  await phone.see(/^(Who are you\?|Step 1 of .*)$/);
  if (await phone.text(/^Step 1 of/).count()) await phone.tap(/^(Approve|Reject) \d/);
}

/**
 * Does the preceptor's part of a sitting with no questions, from any step up to tapping its last button.
 * @param {ReturnType<typeof import("./phone.js").phoneIn>} phone
 * @param {{ name: string, pin: string }} preceptor
 * @param {{ twice?: boolean }} [options] `twice` when the PIN will be asked for again
 */
export async function signAs(phone, { name, pin }, { twice = false } = {}) {
  await toSignStep(phone);
  await phone.tap(name);
  await phone.fill(PIN_FIELD, pin);
  if (twice) await phone.fill("Your PIN again", pin);
  await drawSignature(phone);
  await phone.tap(/^(Approve|Reject|Sign)( 1)? as /);
}

/** Signs the student in, with a submitted demonstration of each of the first few skills. */
export async function withSubmitted({ phone, program }, count, fieldsOf = () => ({})) {
  const student = await program.as(program.student);
  const skills = student.skills.slice(0, count);
  const entries = await student.saveEntries(
    skills.map(({ id }, at) => ({
      skillId: id,
      occurredAt: toStamp(Date.now() - (at + 1) * MINUTE),
      ...fieldsOf(at),
    })),
  );
  await phone.signIn();
  return { student, skills, entries, preceptor: await preceptorOf(program) };
}

/** Goes from the Log to the preceptor's screen, with what is ticked at first. */
export async function handOver(phone) {
  await phone.tap(/^Sign off \d+ (item|patient)/);
  await phone.tap(/^Hand over/);
  await phone.control("Close").waitFor();
  await phone.control(/^(Approve|Reject|Decide) \d/).waitFor();
}

/** The statuses of a student's entries on the server, sorted. */
export const statusesOn = async (student) =>
  (await student.pull()).entries.map(({ status }) => status).sort();
