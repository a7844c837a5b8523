import { expect, screenshot, test } from "./support/index.js";

/** Doubles the text as a phone's setting would, which a browser has no switch for. */
function doubleText() {
  const texts = [...document.querySelectorAll("[dir=auto]:not([data-doubled])")]
    .filter((text) => !text.closest("[role=tablist], [role=progressbar], [aria-hidden=true]"))
    // The top bar's text grows less on a phone.
    .filter((text) => !text.parentElement.closest(":has(> * > h1)"));
  for (const text of texts) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    Object.assign(text.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` });
    text.dataset.doubled = "";
  }
  return texts.length;
}

function textPastTheEdge() {
  return [...document.querySelectorAll("[data-doubled]")]
    .filter((text) => text.getBoundingClientRect().right > innerWidth)
    .map((text) => text.textContent);
}

test.for([
  ["Skills", /awaiting sign-off$/],
  ["Attendance", /^Absence · /],
  ["Messages", "Mask fit testing moves to Thursday"],
  ["Profile", "Sign out"],
])("%s fits a narrow phone with its text doubled", async ([tab, lastToShow], { openPhone, program }) => {
  const student = await program.as(program.student);
  await student.saveEntries([{}]);
  await student.saveShifts([{}, { absenceReason: "Unwell" }]);
  const message = { title: "Mask fit testing moves to Thursday", body: "Bring your student card." };
  await (await program.as(program.coordinator)).sendMessage(message);
  const phone = await openPhone({ viewport: { width: 320, height: 1600 } });
  await phone.signIn();
  await phone.openTab(tab);
  await phone.see(lastToShow);

  expect(await phone.page.evaluate(doubleText)).toBeGreaterThan(2);

  await screenshot(phone.page, `large-text-${tab.toLowerCase()}`);
  expect(await phone.page.evaluate(textPastTheEdge)).toEqual([]);
});
