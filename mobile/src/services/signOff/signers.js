import { HOUR, toStamp } from "@practicum-logbook/domain";
import { unsentSigners } from "../../db/signOff/mailSignOffs.js";
import { readMeta } from "../../db/meta.js";

const PRESELECT_FOR = 12 * HOUR;
const GUESTS_OFFERED = 4;

const withLockIfCurrent = (preceptor, now) => ({
  ...preceptor,
  lockedUntil: Date.parse(preceptor.lockedUntil) > now ? toStamp(Date.parse(preceptor.lockedUntil)) : null,
});

/**
 * The people who are offered as signers at a placement.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {{ preceptorIds: string[] } | null} placement
 * @param {number} now
 * @returns {Promise<{ preceptors: object[], guests: object[] }>} a preceptor's `lockedUntil` is set only while the
 *   lock holds; `guests` are the latest others who signed with no PIN, each with their address as `id`
 */
export async function signersAt(tx, placement, now) {
  const { preceptors: all, mailSigners = [] } = (await readMeta(tx)).reference;
  const preceptors = all.filter(({ id }) => placement?.preceptorIds.includes(id));
  const guests = [];
  for (const { name, email } of [...(await unsentSigners(tx)), ...mailSigners]) {
    const isOffered = [...preceptors, ...guests].some((signer) => signer.email === email);
    if (!isOffered) guests.push({ id: email, name, email, isGuest: true });
  }
  return {
    preceptors: preceptors.map((preceptor) => withLockIfCurrent(preceptor, now)),
    guests: guests.slice(0, GUESTS_OFFERED),
  };
}

/**
 * Whoever has to sign again is the likeliest signer, and then whoever signed lately.
 * @param {{ unconfirmed: object[] }[]} records
 * @param {Awaited<ReturnType<typeof signersAt>>} signers
 * @param {{ preceptorId: string, at: number } | undefined} lastSigner
 * @param {number} now
 * @returns {string | null} their id
 */
export function likelySigner(records, { preceptors, guests }, lastSigner, now) {
  const signerOf = (wanted) => [...preceptors, ...guests].find(({ id }) => id === wanted);
  const again = records.flatMap(({ unconfirmed }) =>
    unconfirmed.filter(({ outdated }) => !outdated).reverse(),
  );
  const usual = [
    now - lastSigner?.at < PRESELECT_FOR && signerOf(lastSigner.preceptorId),
    preceptors.length === 1 && preceptors[0],
  ];
  const likely = [
    ...again.map(({ preceptorId }) => signerOf(preceptorId)),
    ...usual.filter((signer) => !signer?.lockedUntil),
  ];
  return likely.find(Boolean)?.id ?? null;
}
