import fc from "fast-check";
import { expect, test } from "vitest";
import { forAll } from "../../testing/properties.js";
import { clientIdSchema, newId } from "../index.js";

test("any random bytes make an id that the server accepts", () => {
  forAll(fc.uint8Array({ minLength: 21, maxLength: 21 }), (bytes) => {
    expect(clientIdSchema.safeParse(newId({ randomBytes: () => bytes })).success).toBe(true);
  });
});

test("each of an id's 64 characters is as likely as the others", () => {
  const uses = new Map();
  for (let byte = 0; byte < 256; byte++) {
    const [character] = newId({ randomBytes: (count) => new Uint8Array(count).fill(byte) });
    uses.set(character, (uses.get(character) ?? 0) + 1);
  }

  expect([...uses.values()]).toEqual(Array(64).fill(4));
});
