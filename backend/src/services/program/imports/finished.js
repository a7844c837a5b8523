import { listFinished } from "../../../db/program/completions.queries.js";

/**
 * Makes the warning for a row that changes what a finished student's transcript has frozen.
 * @param {import("../import.service.js").ImportJob} job
 * @returns {Promise<(line: number, student: { id: string, name: string }) => void>}
 */
export async function openFinishedWarning({ trx, program, warn }) {
  const finished = new Set(await listFinished(trx, program.id));
  return (line, { id, name }) => {
    if (finished.has(id))
      warn(line, `${name} has finished, so this won't show until you reopen their transcript.`);
  };
}
