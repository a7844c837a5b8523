import { expect, test } from "vitest";
import { failureSchema, pullReplySchema, pushReplySchema } from "../index.js";

test.each(["<html>Hospital guest Wi-Fi</html>", {}, { success: true }, { error: "Not found" }, null])(
  "a login page's answer of %j passes for none of ours",
  (body) => {
    const passes = [failureSchema, pullReplySchema, pushReplySchema].map(
      (schema) => schema.safeParse(body).success,
    );

    expect(passes).toEqual([false, false, false]);
  },
);

test("a push is answered with results and a head, or with a reset", () => {
  const results = [{ id: "change", result: "accepted", revision: 1 }];

  expect(pushReplySchema.parse({ results, head: "1" })).toEqual({ results, head: "1" });
  expect(pushReplySchema.parse({ reset: true })).toEqual({ reset: true });
  expect(pushReplySchema.safeParse({ results }).success).toBe(false);
});
