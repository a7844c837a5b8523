import { SIGNATURE_BOX } from "@practicum-logbook/domain";
import { SIGNATURE_STROKES } from "@practicum-logbook/domain/testing";

export const PIN_FIELD = "Your 6-digit PIN";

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

/**
 * Does the preceptor's part of a sitting that is on screen, up to tapping its button.
 * @param {ReturnType<typeof import("./phone.js").phoneIn>} phone
 * @param {{ name: string, pin: string }} preceptor
 * @param {{ twice?: boolean }} [options] `twice` when the PIN will be asked for again
 */
export async function signAs(phone, { name, pin }, { twice = false } = {}) {
  await phone.tap(name);
  await phone.fill(PIN_FIELD, pin);
  if (twice) await phone.fill("Your PIN again", pin);
  await drawSignature(phone);
  await phone.tap(/^(Approve|Reject) \d/);
}
