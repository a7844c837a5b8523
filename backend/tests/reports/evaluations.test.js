import { DAY } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { aGuest, openLink, signByMail } from "../../testing/byMail.js";
import { faultsOf, importLines, importSheets, reportRows, verify } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { call } from "../../testing/server.js";
import { copyOf, entryOf, outcomes, push, shiftOf, signed, store } from "../../testing/work.js";

const server = useServer();

const HEADER = "form,title,on,question,label,kind,options,required,alertBelow";
const CARE = "day,End of shift,shift,care_1,Care,scale,Poor;Fair;Good,yes,2";
const SAFE = "day,End of shift,shift,safe,Safe?,yesno,,no,1";

async function aRatedClass() {
  const people = await aClass(server, 1);
  await importSheets(people.coordinator, { forms: [HEADER, CARE, SAFE] });
  return people;
}

async function flagsOf({ coordinator }) {
  const [student] = (await coordinator.ask("GET /staff/attention")).students;
  return (student?.reasons ?? []).filter(({ code }) => code === "low_answer").map(({ message }) => message);
}

test("Review and a link give each record its own questions", async () => {
  const { student, preceptor } = await aRatedClass();
  const [shift] = await store(student, shiftOf(student, 9, 1), entryOf(student));
  const { token } = await signByMail(student, preceptor, [shift], { decision: null });

  const { entries, shifts } = await preceptor.ask("GET /staff/review");

  const asked = [{ question: "care_1" }, { question: "safe" }];
  expect([shifts[0].asked, entries[0].asked]).toMatchObject([asked, []]);
  expect((await openLink(server, token)).data.items[0].record.asked).toMatchObject(asked);
});

test("an answer that is changed after the PIN was typed verifies nothing", async () => {
  const { student, preceptor } = await aRatedClass();
  const [shift] = await store(student, shiftOf(student, 9, 1));
  const item = await signed(student, preceptor, shift, { answers: { care_1: 1 } });
  item.record.answers.care_1 = 3;

  expect(outcomes(await push(student, item))).toEqual(["wrong_pin"]);
  expect((await copyOf(student, shift)).status).toBe("submitted");
});

test("faculty see answers, and the approvals that lack one which was required at the time", async () => {
  const { student, preceptor, coordinator } = await aClass(server, 1);
  await verify(student, preceptor, shiftOf(student, 60, 52));
  server.clock.advance(1000);
  await importSheets(coordinator, { forms: [HEADER, CARE, SAFE] });
  const [bare, rated] = [shiftOf(student, 40, 32), shiftOf(student, 20, 12, { answers: { care_1: 1 } })];
  await verify(student, preceptor, bare, entryOf(student));
  server.clock.advance(1000);
  await verify(student, preceptor, rated);
  server.clock.advance(1000);
  await signByMail(student, aGuest(), await store(student, shiftOf(student, 9, 1)), {
    answers: { safe: true },
  });

  expect((await coordinator.ask(`GET /staff/students/${student.id}/evaluations`)).signOffs).toMatchObject([
    { answers: { safe: true }, failure: "awaiting", unanswered: [] },
    { recordId: rated.id, answers: { care_1: 1 }, unanswered: [] },
    { recordId: bare.id, unanswered: [{ label: "Care" }] },
  ]);
  expect(await reportRows(coordinator, "evaluations")).toMatchObject([
    { Question: "Safe?", Answer: "Yes", Flagged: "No", "Not counted": "Not confirmed yet" },
    { Question: "Care", Answer: "Poor (1 of 3)", Level: "1", Flagged: "Yes", "Signed by": preceptor.name },
    // An id that starts with a hyphen is marked, so that a spreadsheet doesn't run it.
    { Question: "Care", Answer: "Not answered", "Record id": expect.stringContaining(bare.id) },
  ]);
  expect(await reportRows(coordinator, "evaluations?to=2001-01-01")).toEqual([]);
});

test.each([
  ["its kind", "day,End of shift,shift,CARE_1,Care,yesno,,yes,"],
  ["its number of levels", "day,End of shift,shift,care_1,Care,scale,Poor;Good,yes,"],
])(
  "once a question is answered, an import can't change %s, though it can change its words",
  async (_, changed) => {
    const { student, coordinator } = await aRatedClass();
    const [other, shift] = await store(student, shiftOf(student, 20, 12), shiftOf(student, 9, 1));
    await signByMail(student, aGuest(), [other], { answers: { careX1: 2, note: '"care_1": 2' } });
    expect((await importLines(coordinator, "forms", [HEADER, changed], "?dryRun=true")).status).toBe(200);

    await signByMail(student, aGuest(), [shift], { answers: { care_1: 2 } });

    expect(faultsOf(await importLines(coordinator, "forms", [HEADER, changed]))).toEqual({
      2: expect.stringContaining("new code"),
    });
    expect((await importLines(coordinator, "forms", [HEADER, CARE.replace("Fair", "Sound")])).status).toBe(
      200,
    );
  },
);

test("a low answer needs attention for 30 days, even if it was never confirmed, unless its signer denies it", async () => {
  const people = await aRatedClass();
  const { student, preceptor } = people;
  await verify(student, preceptor, shiftOf(student, 60, 52, { answers: { care_1: 2, safe: true } }));
  expect(await flagsOf(people)).toEqual([]);

  const [byPin, byMail] = await store(student, shiftOf(student, 20, 12), shiftOf(student, 9, 1));
  await push(student, await signed(student, preceptor, byPin, { answers: { care_1: 1 }, pin: "999111" }));
  const { token } = await signByMail(student, preceptor, [byMail], { answers: { safe: false } });
  const care = "Was rated low in a sign-off that was not confirmed. Care: Poor (1 of 3).";
  expect(await flagsOf(people)).toEqual([
    care,
    "Was rated low in a sign-off that was not confirmed. Safe?: No.",
  ]);

  await call(server, "POST /confirmations/deny", { body: { token, name: "Pat Real" } });
  expect(await flagsOf(people)).toEqual([care]);
  server.clock.advance(29 * DAY);
  expect(await flagsOf(people)).toEqual([care]);
  server.clock.advance(2 * DAY);
  expect(await flagsOf(people)).toEqual([]);
});
