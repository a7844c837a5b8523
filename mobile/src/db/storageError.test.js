import { expect, test } from "vitest";
import { explainFullStorage } from "./storageError.js";

test("a browser's full disk, which SQLite reports as an I/O error, is put in plain words", () => {
  const explained = explainFullStorage(new Error("Error code 10: disk I/O error"));

  expect(explained.message).toMatch(/may be full\. Free some space/);
});

test("an error that is not about storage is left as it is", () => {
  const error = new Error("no such table: entries");

  expect(explainFullStorage(error)).toBe(error);
});
