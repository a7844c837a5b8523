import fc from "fast-check";
import { expect, test } from "vitest";
import { SIGNATURE_STROKES } from "../../testing/index.js";
import { forAll } from "../../testing/properties.js";
import { isSignature, LIMITS, readSignaturePath, signaturePath, signatureSvg } from "../index.js";

const scribble = (length) =>
  Array.from({ length }, (_, at) => ({ x: (at * 7.3) % 600, y: (at * 3.7) % 240 }));

test("a signature file is exactly the one agreed document", () => {
  expect(signatureSvg("M1 2 L3 4")).toBe(
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 240"><path d="M1 2 L3 4" fill="none" ' +
      'stroke="#111827" stroke-width="3" stroke-linecap="round"/></svg>',
  );
});

test("whatever is drawn, on the pad or past its edge, makes a file that the server accepts", () => {
  const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });

  forAll(fc.array(stroke, { minLength: 1 }), (strokes) => {
    const path = signaturePath(strokes);

    expect(readSignaturePath(signatureSvg(path))).toBe(path);
  });
});

test.each([
  ["one endless line", [scribble(30_000)]],
  ["thousands of dots", scribble(20_000).map((point) => [point])],
])("%s is thinned to fit the size limit", (_case, strokes) => {
  expect(readSignaturePath(signatureSvg(signaturePath(strokes)))).toMatch(/^M0 0 /);
});

test.each([
  ["a script", signatureSvg('M0 0"/><script>alert(1)</script><path d="M0 0')],
  ["an event handler", signatureSvg('M0 0" onload="alert(1)')],
  ["text after the drawing", `${signatureSvg("M0 0 L9 9")}\n`],
  ["no path", signatureSvg("")],
  ["too long a path", signatureSvg("M".repeat(LIMITS.signatureBytes))],
])("a file with %s is no signature", (_case, svg) => {
  expect(readSignaturePath(svg)).toBeNull();
});

test("an empty pad, a dot, or dots far apart are no signature", () => {
  const dots = [[{ x: 10, y: 10 }], [{ x: 500, y: 200 }], scribble(3)];

  expect([[], [[]], dots.slice(0, 1), dots].map(isSignature)).toEqual([false, false, false, false]);
  expect(isSignature(SIGNATURE_STROKES)).toBe(true);
});
