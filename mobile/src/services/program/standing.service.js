import {
  createExplainer,
  createStagedCounter,
  idsOfPlacement,
  openRejection,
  workOf,
} from "@practicum-logbook/domain";
import { readMeta } from "../../db/meta.js";
import { findRecord, findRecords } from "../../db/logbook/records.js";
import { allSkills } from "../../db/program/skills.js";
import { keptUntilChanged } from "../../db/stamps.js";
import { gatherWork, pageOfGroups } from "../../db/program/work.js";
import { withTitles } from "../logbook/describe.js";

// Where the student stands against the curriculum, and which of their records count.

/** @typedef {import("../../db/connection.js").Sql} Sql */

// Only a sync changes these, so after a save just the work that waits is counted again.
const readVerified = keptUntilChanged("verified", async (tx) => {
  const { placements, requirements, credits, completion } = (await readMeta(tx)).reference;
  const curriculum = { skills: await allSkills(tx), requirements };
  const verified = await gatherWork(tx, "verified");
  const counter = createStagedCounter(curriculum);
  return {
    curriculum,
    completion,
    verified,
    counter,
    explain: createExplainer(curriculum),
    placements,
    standingWith: counter({ placements, credits, verified }),
  };
});

const placementOf = (placements, { placementId }) => placements.find(({ id }) => id === placementId);

/**
 * The student's standing: as their program froze it if they have finished, else as it is on this phone.
 * @param {Sql} tx
 * @returns {Promise<object>} the domain's `Standing`, and `finished`: `null` or `{ completedAt, attestedBy, noLongerVerified }`
 */
export async function readStanding(tx) {
  const { completion, standingWith } = await readVerified(tx);
  if (!completion) return { ...standingWith(await gatherWork(tx, "waiting")), finished: null };
  const { standing, ...finished } = completion;
  return { ...standing, finished };
}

/**
 * The standing that one placement's verified work would give alone, with no credit.
 * @param {Sql} tx
 * @param {string} id the placement's
 * @returns {Promise<object>}
 */
export async function readStandingAt(tx, id) {
  const { counter, placements, verified } = await readVerified(tx);
  const ids = idsOfPlacement(placements, id);
  const own = verified.filter(({ placementId }) => ids.includes(placementId));
  return counter({ placements, credits: [], verified: own })();
}

/**
 * What a record counts towards, or would once it is verified.
 * @param {import("../phone.js").Phone} phone
 * @param {string} id
 * @returns {Promise<{ skill: object | null, requirements: object[], whyNot: string | null } | null>} `null` for a
 *   draft, which may be incomplete; for a rejected record; and once the student has finished
 */
export function explainRecord({ db }, id) {
  return db.read(async (tx) => {
    const { explain, placements, completion } = await readVerified(tx);
    const record = await findRecord(tx, id);
    if (!record || completion || record.status === "draft" || openRejection(record)) return null;
    const work = workOf(record.recordType, record);
    return explain(work, placementOf(placements, record), record.status !== "verified");
  });
}

/**
 * One page of the records that count towards a requirement, or wait to, newest first.
 * @param {import("../phone.js").Phone} phone
 * @param {string} code
 * @param {number} [page]
 * @returns {Promise<{ items: object[], more: boolean }>} as `withTitles` gives them
 */
export function listCounted({ db }, code, page = 0) {
  return db.read(async (tx) => {
    const { curriculum, placements, verified } = await readVerified(tx);
    const requirements = curriculum.requirements.filter((requirement) => requirement.code === code);
    const recordType = requirements[0]?.counts === "hours" ? "shift" : "entry";
    const explain = createExplainer({ ...curriculum, requirements });
    const counts = (isWaiting) => (group) =>
      explain(group.work, placementOf(placements, group), isWaiting).requirements.length > 0;
    const waiting = await gatherWork(tx, "waiting", [recordType]);
    const groups = { verified: verified.filter(counts(false)), waiting: waiting.filter(counts(true)) };
    const { items, more } = await pageOfGroups(tx, recordType, groups, page);
    const ids = items.map(({ id }) => id);
    return { items: await withTitles(tx, await findRecords(tx, ids)), more };
  });
}
