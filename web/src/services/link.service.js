import { send, unwrapData, unwrapFile } from "./api";
import { sendOnce } from "./idempotency";

// A mailed link speaks for itself, so these never use the session of whoever is signed in on this browser.

/**
 * Calls one of the routes for a link's holder.
 * @param {"" | "/read" | "/deny"} path
 * @param {{ token: string }} data
 * @returns {Promise<any>} the reply's `data`
 */
export const callByLink = (path, data) =>
  sendOnce({ method: "post", url: `/confirmations${path}`, data }, (request) =>
    send(request).then(unwrapData),
  );

/**
 * Fetches a photo or signature of a link's items.
 * @param {string} token
 * @param {string} id
 * @returns {Promise<Blob>}
 */
export async function fetchByLink(token, id) {
  const request = { method: "post", url: "/confirmations/file", data: { token, id }, responseType: "blob" };
  return unwrapFile(await send(request), "image/");
}
