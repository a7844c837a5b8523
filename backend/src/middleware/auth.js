import { Refusal } from "../utils/refusal.js";
import { authenticate } from "../services/auth/session.service.js";

/**
 * The session token that a request carries.
 * @param {import("express").Request} request
 * @returns {string | undefined}
 */
export const tokenOf = (request) => /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];

/**
 * Lets through signed-in users in some roles, as `request.user`, within the app's one limit for each account.
 * @param {import("../context.js").Context} context
 * @param {string[]} roles
 * @returns {import("express").RequestHandler}
 */
export function allow(context, roles) {
  return async (request, response, next) => {
    request.user = await authenticate(context, tokenOf(request));
    if (!roles.includes(request.user.role)) {
      throw new Refusal("forbidden", "forbidden", "Your role in the program does not allow this.");
    }
    response.set("Cache-Control", "no-store");
    await request.app.locals.accountLimit(request, response, next);
  };
}
