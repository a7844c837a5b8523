import { LIMITS, RuleError } from "@practicum-logbook/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { discardTemporaryFile } from "./files";

const JPEG = { format: SaveFormat.JPEG, compress: 0.8, base64: true };

function unreadable(cause) {
  const message = "That file can't be opened as a picture. Choose a photo, or take a new one.";
  return Object.assign(new RuleError("not_a_picture", message), { cause });
}

/** Drawing the pixels afresh turns the picture upright and leaves all of its metadata behind. */
async function redraw(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  // The picker's own width and height may be those from before the turn.
  const longSide = image.width >= image.height ? "width" : "height";
  if (image[longSide] > LIMITS.photoPixels) {
    image.release();
    image = await context.resize({ [longSide]: LIMITS.photoPixels }).renderAsync();
  }
  const saved = await image.saveAsync(JPEG);
  image.release();
  context.release();
  discardTemporaryFile(saved.uri);
  return Uint8Array.from(atob(saved.base64), (character) => character.charCodeAt(0));
}

async function cleanCopies(assets, limit) {
  try {
    const photos = [];
    // One at a time: a camera's picture takes about 50 MB once decoded.
    for (const { uri } of assets.slice(0, limit)) photos.push(await redraw(uri));
    return photos;
  } catch (cause) {
    throw unreadable(cause);
  } finally {
    for (const { uri } of assets) discardTemporaryFile(uri);
  }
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
  return ImagePicker.launchImageLibraryAsync(options).catch((cause) => Promise.reject(unreadable(cause)));
}

/**
 * Asks for photos, and gives them back as upright JPEGs of a limited size with no metadata.
 * @param {{ source: "camera" | "library", limit: number }} request `limit` is 1 or more
 * @returns {Promise<{ denied: boolean, photos: Uint8Array[] }>} no photos if the student backed out
 * @throws {RuleError} if a file is no picture
 */
export async function pickPhotos({ source, limit }) {
  const result = await (source === "camera" ? takePhoto() : choosePhotos(limit));
  return { denied: !result, photos: await cleanCopies(result?.assets ?? [], limit) };
}

/**
 * The photos that were being picked when Android killed the app behind the camera, if any.
 * @returns {Promise<Uint8Array[]>}
 */
export async function recoverPickedPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  return cleanCopies(result?.assets ?? [], LIMITS.photosPerEntry);
}
