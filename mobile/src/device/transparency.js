import UPNG from "upng-js";

// A JPEG has no transparency, and Android and browsers encode clear pixels as black. The manipulator can add a
// background only in a browser, so it is done here, on the pixels.

const OPAQUE = 255;
const BMP_HEADER = 54;

function decode(png) {
  const image = UPNG.decode(png);
  return { width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

/**
 * Tells whether anything shows through a picture.
 * @param {Uint8Array} png
 * @returns {boolean}
 */
export function hasTransparency(png) {
  const { rgba } = decode(png);
  for (let alpha = 3; alpha < rgba.length; alpha += 4) if (rgba[alpha] < OPAQUE) return true;
  return false;
}

function blankBmp(width, height, rowBytes) {
  const bmp = new Uint8Array(BMP_HEADER + rowBytes * height);
  const header = new DataView(bmp.buffer);
  bmp.set([0x42, 0x4d]); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER, true); // where the pixels start
  header.setUint32(14, 40, true); // the size of the rest of the header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits in a pixel
  return bmp;
}

/**
 * Lays a picture on white.
 * @param {Uint8Array} png
 * @returns {Uint8Array} a BMP, which every platform reads and which needs no slow compressing in JavaScript
 */
export function onWhite(png) {
  const { width, height, rgba } = decode(png);
  // A BMP's rows run from the bottom up, are padded to four bytes, and hold blue, green and red.
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = blankBmp(width, height, rowBytes);
  let from = 0;
  for (let row = height - 1; row >= 0; row -= 1) {
    const start = BMP_HEADER + row * rowBytes;
    for (let to = start; to < start + width * 3; to += 3, from += 4) {
      const cover = rgba[from + 3] / OPAQUE;
      const white = OPAQUE * (1 - cover) + 0.5;
      bmp[to] = rgba[from + 2] * cover + white;
      bmp[to + 1] = rgba[from + 1] * cover + white;
      bmp[to + 2] = rgba[from] * cover + white;
    }
  }
  return bmp;
}
