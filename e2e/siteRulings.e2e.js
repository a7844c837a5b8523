import { signIn } from "../backend/testing/server.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  deletionOf,
  entryOf,
  push,
  store,
  upload,
} from "../backend/testing/work.js";
import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

const NAMED = "Cannulated Zelda Quillfeather at the second try.";
const CLEAN = "Cannulated the patient at the second try.";

async function aDecidedEntry({ openPage, program, server }, decision) {
  const page = await openPage();
  const student = await signIn(server, program.student.email);
  const photoIds = await upload(student, await page.screenshot({ type: "jpeg" }));
  const [entry] = await store(student, entryOf(student, { narrative: NAMED, photoIds }));
  await decideOnline(await program.as(program.preceptor), [entry], decision, "Seen.");
  const open = () => signInToSite(page, program, program.coordinator, `/site/class/${student.user.id}`);
  return { student, entry, open };
}

test("a coordinator redacts a verified entry, then overrules it", async ({ openPage, program, server }) => {
  const { student, entry, open } = await aDecidedEntry({ openPage, program, server }, "approve");
  const site = await open();
  await site.press("Entries");
  await site.page.getByRole("button", { name: student.skills[0].title }).click();

  await site.press("Redact");
  await site.fill("Narrative", CLEAN);
  await site.field("Remove photo 1").check();
  await site.press("Remove for good");
  await site.see("Say why.");
  await site.inspect("redact");
  await site.fill("Reason", "It named the patient.");
  await site.press("Remove for good");
  await site.see(`Redacted by ${program.coordinator.name}`);
  await site.press("Overrule");
  await site.fill("Reason", "Logged twice.");
  await site.inspect("overrule");
  await site.press("Overrule");
  await site.see(`Overruled by ${program.coordinator.name}`);
  await site.inspect("overruled");

  expect(await copyOf(student, entry)).toMatchObject({ status: "rejected", narrative: CLEAN, photoIds: [] });
});

test("what was rejected is redacted after its entry has gone", async ({ openPage, program, server }) => {
  const { student, entry, open } = await aDecidedEntry({ openPage, program, server }, "reject");
  await push(student, changeOf({ ...entry, status: "draft" }, 2), deletionOf(entry, 3));
  const site = await open();
  await site.press("Rejections");
  await site.press("Show what was signed");

  await site.press("Redact");
  await site.fill("Narrative", CLEAN);
  await site.fill("Reason", "It named the patient.");
  await site.press("Remove for good");

  await site.see("Redacted.");
  await expect.poll(() => site.page.getByText("Quillfeather").count()).toBe(0);
  await site.see(CLEAN);
});
