import { DAY, MINUTE, toStamp } from "@practicum-logbook/domain";
import { chooseTime, SKILL } from "./support/entries.js";
import { expect, test } from "./support/index.js";

async function withNotes(phone, program, count) {
  const journals = Array.from({ length: count }, (_, index) => ({
    type: "journal",
    narrative: `Note ${index + 1}`,
    occurredAt: toStamp(Date.now() - index * MINUTE),
  }));
  await (await program.as(program.student)).saveEntries(journals);
  await phone.signIn();
  await phone.see("Note 1");
}

test("a long log scrolls to its end and back, holding only some rows at a time", async ({
  phone,
  program,
}) => {
  const count = 330;
  const journals = Array.from({ length: count }, (_, index) => ({
    type: "journal",
    skillId: null,
    role: null,
    narrative: `Note ${index + 1}`,
    occurredAt: toStamp(Date.now() - index * 300 * MINUTE),
  }));
  await (await program.as(program.student)).saveEntries(journals);
  await phone.signIn();
  await phone.text("Note 1").hover();

  // Every row must pass through the screen, which it would not if the list jumped.
  async function notesSeenOnTheWayTo(lastNumber, step) {
    const seen = new Set();
    async function scrollOn() {
      const notes = await phone.page.getByText(/^Note \d+$/).evaluateAll((titles) =>
        titles.map((title) => ({
          number: Number(title.textContent.slice(5)),
          top: title.getBoundingClientRect().top,
        })),
      );
      expect(notes.length).toBeLessThan(100);
      const inSight = notes.filter(({ top }) => top > 0 && top < 844);
      for (const { number } of inSight) seen.add(number);
      if (inSight.length > 5) await phone.page.mouse.wheel(0, step);
      return seen.has(lastNumber);
    }
    await expect.poll(scrollOn, { timeout: 50_000, interval: 100 }).toBe(true);
    return seen.size;
  }

  expect(await notesSeenOnTheWayTo(count, 300)).toBe(count);
  expect(await notesSeenOnTheWayTo(1, -300)).toBe(count);
});

test("a new entry is in sight, however far the log was scrolled and however old its date", async ({
  phone,
  program,
}) => {
  await withNotes(phone, program, 60);
  await phone.text("Note 1").hover();
  await phone.page.mouse.wheel(0, 1500);
  await phone.see("Note 20");

  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.fill("Your reflection", "Written late");
  await chooseTime(phone, Date.now() - 3 * DAY);
  await phone.tap("Save draft");

  await phone.expectInSight(/^Just saved/);
  await phone.expectInSight("Written late");
  await phone.expectAccessible();
  await phone.screenshot("log-just-saved");
});

test("a very tall window reads on past the first page", async ({ openPhone, program }) => {
  const phone = await openPhone({ viewport: { width: 390, height: 4200 } });

  await withNotes(phone, program, 45);

  await phone.see("Note 45");
});

test("rows under a tall header are drawn when they are scrolled to", async ({ openPhone, program }) => {
  const phone = await openPhone({ viewport: { width: 320, height: 360 } });
  await withNotes(phone, program, 40);
  for (let form = 1; form <= 12; form += 1) {
    await phone.tap("New entry");
    await phone.tap("Journal");
    await phone.fill("Your reflection", `Thought ${form}`);
    await phone.see("Autosaved on this phone");
    await phone.tap("Back");
  }
  await phone.tap("Show 9 more unfinished");

  const notesInSight = (titles) =>
    titles.filter((title) => {
      const { top } = title.getBoundingClientRect();
      return top > 80 && top < 300;
    }).length;
  await phone.page.mouse.wheel(0, 2500);

  await expect.poll(() => phone.text(/^Note [12]\d$/).evaluateAll(notesInSight)).toBeGreaterThan(1);
});

test("a log that was just narrowed still reads on past its first page", async ({ openPhone, program }) => {
  const phone = await openPhone({ viewport: { width: 390, height: 4200 } });
  await (await program.as(program.student)).saveEntries([{ status: "draft" }]);
  await withNotes(phone, program, 45);
  await phone.see(SKILL);

  await phone.tap("Submitted");

  await phone.seeNo(SKILL);
  await phone.see("Note 45");
});
