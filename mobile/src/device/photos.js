import { LIMITS, RuleError } from "@practicum-logbook/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { discardTemporaryFile, leftByPicker, writeTemporaryFile } from "./files";
import { hasTransparency, onWhite } from "./transparency";

const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };
const PNG = { format: SaveFormat.PNG };

// Decoding in JavaScript is slow, so transparency is looked for in a copy of this size.
const THUMBNAIL_PIXELS = 200;

/**
 * @typedef {object} Picked
 * @property {Uint8Array[]} photos upright JPEGs of a limited size, with no metadata
 * @property {number} unreadable how many files were no picture
 * @property {number} surplus how many there was no room for
 */

async function encode(context, options) {
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ ...options, base64: true }).finally(() => image.release());
  discardTemporaryFile(saved.uri);
  return Uint8Array.from(atob(saved.base64), (character) => character.charCodeAt(0));
}

async function shrink(context, pixels) {
  // The picker's own width and height may be those from before the turn.
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  const scale = pixels / Math.max(width, height);
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  if (scale < 1) context.resize({ width: scaled(width), height: scaled(height) });
}

// Each step of a context works on the result of the one before.
async function withPicture(uri, work) {
  const context = ImageManipulator.manipulate(uri);
  try {
    await shrink(context, LIMITS.photoPixels);
    return await work(context);
  } finally {
    context.release();
  }
}

/** Drawing the pixels afresh turns the picture upright and leaves all of its metadata behind. */
async function redraw(uri) {
  const solid = await withPicture(uri, async (context) => {
    const jpeg = await encode(context, JPEG);
    await shrink(context, THUMBNAIL_PIXELS);
    return hasTransparency(await encode(context, PNG)) ? null : jpeg;
  });
  if (solid) return solid;
  const flattened = writeTemporaryFile(onWhite(await withPicture(uri, (context) => encode(context, PNG))));
  return withPicture(flattened, (context) => encode(context, JPEG)).finally(() =>
    discardTemporaryFile(flattened),
  );
}

async function cleanCopies(assets, limit) {
  const picked = { photos: [], unreadable: 0, surplus: 0 };
  // One at a time: a camera's picture takes about 50 MB once decoded.
  for (const { uri } of assets) {
    try {
      if (picked.photos.length < limit) picked.photos.push(await redraw(uri));
      else picked.surplus += 1;
    } catch {
      picked.unreadable += 1;
    }
    discardTemporaryFile(uri);
  }
  return picked;
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  // Android 9 and older then ask for storage too.
  return ImagePicker.launchCameraAsync({ mediaTypes: "images" }).catch((error) =>
    error.code === "ERR_USER_REJECTED_PERMISSIONS" ? null : Promise.reject(error),
  );
}

// The system's picker needs no permission: the app sees only what was chosen.
function choosePhotos(limit) {
  const options = { mediaTypes: "images", allowsMultipleSelection: limit > 1, selectionLimit: limit };
  return ImagePicker.launchImageLibraryAsync(options).catch((cause) => {
    const message = "What you chose can't be opened as a picture. Choose photos only, or take a new one.";
    throw Object.assign(new RuleError("not_a_picture", message), { cause });
  });
}

/**
 * Asks for photos. A file that is no picture costs none of the others.
 * @param {{ source: "camera" | "library", limit: number }} request `limit` is 1 or more
 * @returns {Promise<Picked & { denied: boolean }>} no photos if the student backed out
 * @throws {RuleError} if the system's picker refuses what was chosen
 */
export async function pickPhotos({ source, limit }) {
  const result = await (source === "camera" ? takePhoto() : choosePhotos(limit));
  return { denied: !result, ...(await cleanCopies(result?.assets ?? [], limit)) };
}

/**
 * The photos that were being picked when the system ended the app, if any. It empties the picker's cache, so that
 * whatever is found there next time belongs to the pick that was cut short. No pick may be under way.
 * @param {"camera" | "library" | undefined} source what was open, if anything
 * @returns {Promise<Picked>}
 */
export async function recoverPickedPhotos(source) {
  const pending = source && (await ImagePicker.getPendingResultAsync())?.assets;
  // A killed process has no pending result, but the camera's file is there. It is empty if no photo was taken.
  const shot = source === "camera" ? leftByPicker().filter(({ size }) => size > 0) : [];
  const picked = await cleanCopies(pending ?? shot.slice(0, 1), LIMITS.photosPerEntry);
  for (const { uri } of leftByPicker()) discardTemporaryFile(uri);
  return picked;
}
