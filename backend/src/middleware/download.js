import { finished } from "node:stream/promises";
import { LIMITS, MINUTE } from "@practicum-logbook/domain";
import pLimit from "p-limit";
import { replyWithFile } from "./envelope.js";

/**
 * Like `replyWithFile`, with only a few of one caller's files in memory at once. The rest wait their turn and are
 * not refused, because a page of thumbnails rightly asks for many.
 * @param {Parameters<typeof replyWithFile>[0]} produce
 * @returns {import("express").RequestHandler}
 */
export function download(produce) {
  const answer = replyWithFile(produce);
  const lines = new Map();

  async function send(request, response) {
    if (response.closed) return;
    // A reader that has stalled must not keep its turn.
    response.setTimeout(MINUTE);
    await answer(request, response);
    await Promise.allSettled([finished(response)]);
  }

  return async (request, response) => {
    // The holder of a mailed link has no account.
    const caller = request.user?.id ?? request.ip;
    const line = lines.get(caller) ?? { inTurn: pLimit(LIMITS.downloadsInFlight), length: 0 };
    lines.set(caller, line);
    line.length += 1;
    try {
      await line.inTurn(send, request, response);
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(caller);
    }
  };
}
