import { LIMITS } from "../limits.js";

export const SIGNATURE_BOX = { width: 600, height: 240 };

const SVG_START = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"><path d="`;
const SVG_END = '" fill="none" stroke="#111827" stroke-width="3" stroke-linecap="round"/></svg>';
const MAX_PATH_LENGTH = LIMITS.signatureBytes - SVG_START.length - SVG_END.length;
const SMALLEST_SIGNATURE = 30;

/** @typedef {{ x: number, y: number }[]} Stroke points in the units of `SIGNATURE_BOX` */

/**
 * The one SVG document that a signature may be.
 * @param {string} path
 * @returns {string}
 */
export function signatureSvg(path) {
  return SVG_START + path + SVG_END;
}

/**
 * The path in a signature file.
 * @param {string} svg
 * @returns {string | null} `null` if the text is anything but a signature within the size limit
 */
export function readSignaturePath(svg) {
  if (!svg.startsWith(SVG_START) || !svg.endsWith(SVG_END)) return null;
  const path = svg.slice(SVG_START.length, -SVG_END.length);
  return path.length <= MAX_PATH_LENGTH && /^[MLQ\d., -]+$/.test(path) ? path : null;
}

const within = (value, size) => Math.round(Math.min(Math.max(value, 0), size) * 10) / 10;
const pointText = ({ x, y }) => `${within(x, SIGNATURE_BOX.width)} ${within(y, SIGNATURE_BOX.height)}`;

// Curves through the midpoints hide the corners between touch samples.
function strokePath(points) {
  const curves = points.slice(1, -1).map((point, at) => {
    const next = points[at + 2];
    return `Q${pointText(point)} ${pointText({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return [`M${pointText(points[0])}`, ...curves, `L${pointText(points.at(-1))}`].join(" ");
}

const everySecond = (list) => list.filter((_, at) => at % 2 === 0);

/**
 * Draws strokes as a smooth path, thinned if need be to stay within the size limit.
 * @param {Stroke[]} strokes
 * @returns {string}
 */
export function signaturePath(strokes) {
  const drawn = strokes.filter((stroke) => stroke.length > 0);
  const path = drawn.map(strokePath).join(" ");
  if (path.length <= MAX_PATH_LENGTH) return path;
  return signaturePath(
    drawn.some((stroke) => stroke.length > 2) ? drawn.map(everySecond) : everySecond(drawn),
  );
}

function spread(points, axis) {
  const values = points.map((point) => point[axis]);
  return (
    values.reduce((a, b) => Math.max(a, b), -Infinity) - values.reduce((a, b) => Math.min(a, b), Infinity)
  );
}

/**
 * Tells a signature from an empty pad or a few dots.
 * @param {Stroke[]} strokes
 * @returns {boolean}
 */
export function isSignature(strokes) {
  return strokes.some((stroke) => Math.max(spread(stroke, "x"), spread(stroke, "y")) >= SMALLEST_SIGNATURE);
}
