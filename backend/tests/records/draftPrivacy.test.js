import { expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { aPhoto, changeOf, copyOf, decideOnline, entryOf, push, store, upload } from "../../testing/work.js";
import { contentHashOf } from "../../src/utils/crypto.js";

// A plain hash lets whoever sees it confirm a guess at what was hashed.

const server = useServer();

async function trailsOf(student, coordinator) {
  const routes = [`students/${student.user.id}/events`, "reports/audit"];
  const replies = await Promise.all(routes.map((route) => coordinator.call(`GET /staff/${route}`)));
  return replies.map(({ bytes }) => bytes.toString());
}

const hashOf = async (student, entry) => contentHashOf("entry", await copyOf(student, entry));

test("the audit trail shows no hash of a draft or its photo, even once it is deleted", async () => {
  const { student, coordinator } = await aClass(server);
  const photoIds = await upload(student, aPhoto());
  const [draft] = await store(student, entryOf(student, { status: "draft", photoIds }));
  const hashes = [...photoIds, await hashOf(student, draft)];
  await push(student, changeOf({ ...draft, narrative: "I froze." }, 1));
  hashes.push(await hashOf(student, draft));
  await student.ask(`DELETE /entries/${draft.id}`);

  for (const trail of await trailsOf(student, coordinator)) {
    expect(trail).toContain(draft.id);
    for (const hash of hashes) expect(trail).not.toContain(hash);
  }
});

test("it shows the hashes of what staff saw, but not of a draft whose rejection is disowned", async () => {
  const { student, preceptor, coordinator } = await aClass(server);
  const [entry] = await store(student, entryOf(student));
  const seen = [await hashOf(student, entry)];
  await coordinator.ask(`PATCH /staff/entries/${entry.id}`, { revision: 1, narrative: "Corrected." });
  seen.push(await hashOf(student, entry));
  await decideOnline(preceptor, [await copyOf(student, entry)], "reject", "Say more.");
  const { revision, signOffs } = await copyOf(student, entry);
  await push(student, changeOf({ ...entry, status: "draft", narrative: "I froze." }, revision));
  await preceptor.ask(`POST /staff/sign-offs/${signOffs[0].id}/disown`, {});

  for (const trail of await trailsOf(student, coordinator)) {
    for (const hash of seen) expect(trail).toContain(hash);
    expect(trail).not.toContain(await hashOf(student, entry));
  }
});
