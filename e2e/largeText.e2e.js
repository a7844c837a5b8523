import { expect, screenshot, test } from "./support/index.js";
import { doubleText, textPastTheEdge } from "./support/largeText.js";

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
