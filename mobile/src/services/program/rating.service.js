import { answerTo } from "@practicum-logbook/domain";
import { readMeta } from "../../db/meta.js";
import { answersOnSkill } from "../../db/signOff/ratings.js";

const SHOWN_AT_MOST = 10;

/**
 * How signers have rated a skill lately, on each of the program's scales.
 * @param {import("../phone.js").Phone} phone
 * @param {string} skillId
 * @returns {Promise<{ question: object, ratings: { id: string, at: string, level: number }[] }[]>} oldest rating first
 */
export function getRatings({ db }, skillId) {
  return db.read(async (tx) => {
    const { forms = [] } = (await readMeta(tx)).reference;
    const scales = forms.filter(({ on, kind }) => on === "skill" && kind === "scale");
    if (scales.length === 0) return [];
    const signOffs = (await answersOnSkill(tx, skillId, SHOWN_AT_MOST)).reverse();
    const ratingsOn = (question) =>
      signOffs
        .map(({ id, at, answers }) => ({ id, at, level: answerTo(question, answers) }))
        .filter(({ level }) => Number.isInteger(level) && level <= question.options.length);
    return scales
      .map((question) => ({ question, ratings: ratingsOn(question) }))
      .filter(({ ratings }) => ratings.length > 0);
  });
}
