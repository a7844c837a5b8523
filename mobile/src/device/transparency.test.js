import UPNG from "upng-js";
import { expect, test } from "vitest";
import { hasTransparency, onWhite } from "./transparency.js";

// UPNG sizes its output by the pixels, so it cuts a tiny picture short.
const SIDE = 21;

function pngOf(background, topLeft) {
  const rgba = Uint8Array.from(
    Array(SIDE * SIDE)
      .fill(background)
      .flat(),
  );
  rgba.set(topLeft);
  return new Uint8Array(UPNG.encode([rgba.buffer], SIDE, SIDE, 0));
}

test("one pixel that is not quite solid makes a picture transparent", () => {
  expect(hasTransparency(pngOf([9, 9, 9, 255], [0, 0, 0, 255]))).toBe(false);
  expect(hasTransparency(pngOf([9, 9, 9, 255], [0, 0, 0, 254]))).toBe(true);
});

test("on white, clear is white, solid keeps its colour and place, and half clear is half way", () => {
  const bmp = onWhite(pngOf([0, 0, 0, 0], [10, 20, 30, 255, 0, 0, 255, 128]));

  const rowBytes = 64;
  expect(bmp).toHaveLength(54 + SIDE * rowBytes);
  expect([...bmp.slice(-rowBytes, 9 - rowBytes)]).toEqual([30, 20, 10, 255, 127, 127, 255, 255, 255]);
});
