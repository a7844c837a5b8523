import fs from "node:fs";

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
