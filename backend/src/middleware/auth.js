import { Refusal } from "../utils/refusal.js";
import { authenticate } from "../services/auth/session.service.js";

/**
 * Lets through signed-in users in some roles, as `request.user`, within the app's one limit for each account.
 * @param {import("../context.js").Context} context
 * @param {string[]} roles
 * @returns {import("express").RequestHandler}
 */
export function allow(context, roles) {
  return async (request, response, next) => {
    const [, sessionToken] = /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "") ?? [];
    request.user = await authenticate(context, sessionToken);
    if (!roles.includes(request.user.role)) {
      throw new Refusal("forbidden", "forbidden", "Your role in the program does not allow this.");
    }
    response.set("Cache-Control", "no-store");
    await request.app.locals.accountLimit(request, response, next);
  };
}
