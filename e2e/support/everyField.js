import { EVERY_FIELD } from "@practicum-logbook/domain/testing";

const LISTS = [
  "list,code,label,on,pick",
  "Case,trauma,Injury,patient,many",
  "Case,toddler,Small child,patient,many",
];

// These must be the program's own, or recent.
const without = ({
  placementId: _p,
  skillId: _s,
  occurredAt: _o,
  start: _f,
  end: _t,
  photoIds: _i,
  ...rest
}) => rest;

/**
 * Stores an entry and a shift of the program's first student, with a value in every field but the photos.
 * @param {Awaited<ReturnType<typeof import("./program.js").createProgram>>} program
 * @param {string} [status]
 * @returns {Promise<object[]>} the entry, then the shift
 */
export async function saveEveryField(program, status = "submitted") {
  await (await program.as(program.coordinator)).ask("POST /staff/imports/lists", LISTS.join("\n"));
  const student = await program.as(program.student);
  return [
    ...(await student.saveEntries([{ ...without(EVERY_FIELD.entry), status }])),
    ...(await student.saveShifts([{ ...without(EVERY_FIELD.shift), status }])),
  ];
}
