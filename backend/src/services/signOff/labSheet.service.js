import {
  assertNoProblems,
  CONTENT_SCHEMAS,
  contentOf,
  countOf,
  groupBy,
  isTooFarAhead,
  placementsOn,
  writtenDate,
} from "@practicum-logbook/domain";
import { listSkillIds } from "../../db/program/curriculum.queries.js";
import { writeTransaction } from "../../db/database.js";
import { listPlacementsOf } from "../../db/program/program.queries.js";
import { listSkillsOfDay } from "../../db/reports/tallies.queries.js";
import { newServerId } from "../../utils/crypto.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { blankRecord } from "../sync/recordChanges.js";
import { openChangeSet } from "../records/changeSet.js";
import { listStudents } from "../reports/standings.js";
import { decide } from "./decision.js";

// Lab work belongs to no hospital or ambulance placement, whose tags would count it and whose preceptors would see it.
function labPlacementId(placements = [], date) {
  const labs = placements.filter(({ siteType, simulated }) => siteType === "lab" || simulated);
  return placementsOn(labs, date).currentPlacement?.id ?? null;
}

// A second instructor, or the student, may have logged the same lab.
async function assertNotLogged(trx, done, date, students) {
  const repeated = (await listSkillsOfDay(trx, [...done.keys()], date)).filter(
    ({ studentId, skillId, work }) =>
      JSON.parse(work).simulated && done.get(studentId).some(({ skillIds }) => skillIds.includes(skillId)),
  );
  const ids = new Set(repeated.map(({ studentId }) => studentId));
  if (ids.size === 0) return;
  const names = [...students.values()].filter(({ id }) => ids.has(id)).map(({ name }) => name);
  throw new Refusal(
    "conflict",
    "already_logged",
    `${countOf(ids.size, "student has", "students have")} a simulated entry for a ticked skill on that day already: ${names.join("; ")}. Untick them, unless they did it again.`,
  );
}

function logAndApprove(changes, instructor, student, content) {
  const record = blankRecord(student, "entry", content.id);
  const fields = { ...contentOf("entry", content), status: "submitted", score: null };
  changes.revise(record, fields, {
    action: "submit",
    actorName: instructor.name,
    detail: "from a lab sheet",
  });
  decide(changes, record, {
    id: newServerId(),
    preceptor: instructor,
    channel: "online",
    decision: "approve",
    comment: "",
    signedAt: changes.log.serverAt,
    signatureId: null,
    sittingPublic: null,
  });
}

/**
 * Gives students a verified, simulated entry for each skill that an instructor saw them perform in a lab.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {{ occurredAt: string, narrative: string, again: boolean, students: { id: string, skillIds: string[] }[] }} sheet
 * @returns {Promise<{ entries: number, students: number }>}
 */
export function signLabSheet(context, user, { occurredAt, narrative, again, students: marks }) {
  if (isTooFarAhead(occurredAt, context.clock.now())) {
    assertNoProblems("invalid", { occurredAt: "That lab has not happened yet. Check the date." });
  }
  return writeTransaction(context.db, async (trx) => {
    const current = new Map(
      (await listStudents(trx, user.programId, ["current"])).map((one) => [one.id, one]),
    );
    const skillIds = new Set(await listSkillIds(trx, user.programId));
    const done = groupBy(marks, ({ id }) => id);
    if (marks.some(({ id }) => !current.has(id))) throw notFound("current student");
    if (marks.some((mark) => mark.skillIds.some((id) => !skillIds.has(id)))) throw notFound("skill");

    const changes = await openChangeSet(context, trx, done.keys(), user);
    if (!again) await assertNotLogged(trx, done, writtenDate(occurredAt), current);
    const placements = groupBy(await listPlacementsOf(trx, done.keys()), ({ studentId }) => studentId);
    let entries = 0;
    for (const [studentId, own] of done) {
      const placementId = labPlacementId(placements.get(studentId), writtenDate(occurredAt));
      const shared = {
        type: "skill_demonstration",
        role: "performed",
        simulated: true,
        placementId,
        occurredAt,
        narrative,
      };
      for (const skillId of new Set(own.flatMap((mark) => mark.skillIds))) {
        logAndApprove(
          changes,
          user,
          current.get(studentId),
          CONTENT_SCHEMAS.entry.parse({ ...shared, id: newServerId(), skillId }),
        );
        entries += 1;
      }
    }
    await changes.save();
    return { entries, students: done.size };
  });
}
