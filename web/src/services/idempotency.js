import { replaceEqualDeep } from "@tanstack/react-query";
import { randomId } from "@/utils/randomId";

// Only the latest change is kept: after any other, the same request is meant as a new one, and gets a new key.
let unconfirmed = null;

const isSame = (one, other) => replaceEqualDeep(one, other) === one;

/**
 * Sends a change with an `Idempotency-Key`. Until it succeeds, the same change gets the same key,
 * so that trying again after a lost reply does it once.
 * @template T
 * @param {import("axios").AxiosRequestConfig} request
 * @param {(request: import("axios").AxiosRequestConfig) => Promise<T>} send
 * @returns {Promise<T>}
 */
export async function sendOnce(request, send) {
  if (!unconfirmed || !isSame(unconfirmed.request, request)) unconfirmed = { request, key: randomId() };
  const attempt = unconfirmed;
  const reply = await send({ ...request, headers: { ...request.headers, "Idempotency-Key": attempt.key } });
  if (unconfirmed === attempt) unconfirmed = null;
  return reply;
}
