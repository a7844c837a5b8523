import { expect, test } from "vitest";
import { restore, syncAgain } from "../../../testing/restores.js";
import { logEntry, signOff, wholeLog } from "../../../testing/student.js";
import { signedInStudent } from "../../../testing/world.js";
import { getRecord } from "../logbook/detail.service.js";
import { filesMissingOnServer } from "../logbook/file.service.js";
import { listUnfinishedForms } from "../logbook/form.service.js";
import { sync } from "./sync.service.js";

const NAMED = "Seen with Marguerite today.";
const CLEAN = "Seen with [removed] today.";

test.each([
  ["disowning", (program, { signOffs }) => program.disown(signOffs[0].id), "submitted", NAMED],
  ["overruling", (program, { id }) => program.overrule(id), "rejected", NAMED],
  [
    "redaction",
    (program, { id }) => program.redact(id, { narrative: CLEAN, photoIds: [] }),
    "verified",
    CLEAN,
  ],
])(
  "after a restore, a phone takes the %s that it never pulled, unasked",
  async (_name, rule, status, narrative) => {
    const world = await signedInStudent();
    const { program, server, device } = world;
    const backup = await server.backUp();
    const { id } = await logEntry(device.phone, { narrative: NAMED }, "submitted");
    await signOff(device.phone, [id], program.preceptor);
    await sync(device.phone);
    const verified = await program.serverCopy(id);
    await rule(program, verified);
    await restore(world, backup);

    await syncAgain(world, device);

    const { phone } = device;
    expect(await program.serverEntries()).toMatchObject([{ status, narrative }]);
    expect(await getRecord(phone, id)).toMatchObject({ status, narrative, syncState: "synced" });
    expect(await wholeLog(phone)).toHaveLength(1);
    expect(await listUnfinishedForms(phone)).toEqual([]);
    expect(await filesMissingOnServer(phone, [verified.signOffs[0].signatureId])).toEqual(new Set());
  },
);
