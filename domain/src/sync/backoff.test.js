import { expect, test } from "vitest";
import { MINUTE, retryDelay } from "../index.js";

test("retries wait 1, 2, 4, 8, 16 and then 30 minutes", () => {
  const minutes = [1, 2, 3, 4, 5, 6, 7, 10].map((attempts) => retryDelay(attempts) / MINUTE);

  expect(minutes).toEqual([1, 2, 4, 8, 16, 30, 30, 30]);
});

test("an item that has failed for months still waits only 30 minutes", () => {
  expect(retryDelay(5000)).toBe(30 * MINUTE);
});
