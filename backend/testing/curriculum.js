import fs from "node:fs";
import { parse } from "csv-parse/sync";
import { store } from "./work.js";

const PARAMEDIC = new URL("../../docs/examples/paramedic/", import.meta.url);

/** Imports some lines, the first being the header, and gives the whole reply. */
export const importLines = (coordinator, kind, lines, query = "") =>
  coordinator.call(`POST /staff/imports/${kind}${query}`, lines.join("\n"));

/** Imports sheets in the order given, each as its lines, and throws if one is refused. */
export async function importSheets(coordinator, sheets) {
  for (const [kind, lines] of Object.entries(sheets)) {
    await coordinator.ask(`POST /staff/imports/${kind}`, lines.join("\n"));
  }
}

/** The example paramedic curriculum, for `importSheets`. */
export const PARAMEDIC_SHEETS = Object.fromEntries(
  ["skills", "lists", "forms", "requirements"].map((kind) => [
    kind,
    fs
      .readFileSync(new URL(`${kind}.csv`, PARAMEDIC), "utf8")
      .trim()
      .split("\n"),
  ]),
);

/** The message for each line of a refused import. */
export const faultsOf = ({ error }) =>
  Object.fromEntries(error.rows.map(({ line, message }) => [line, message]));

/** Submits records and approves them online. One that has `answers` is approved with them. */
export async function verify(student, staff, ...records) {
  await store(student, ...records.map(({ answers: _answers, ...record }) => record));
  const items = records.map(({ id, start, answers }) => ({
    recordType: start ? "shift" : "entry",
    recordId: id,
    revision: 1,
    answers,
  }));
  const { results } = await staff.ask("POST /staff/sign-offs", { items, decision: "approve" });
  const failed = results.find(({ result }) => result !== "accepted");
  if (failed) throw new Error(`Not verified: ${JSON.stringify(failed)}`);
}

/** A report's rows, by their headings. */
export async function reportRows(staff, path) {
  return parse((await staff.call(`GET /staff/reports/${path}`)).bytes, { bom: true, columns: true });
}
