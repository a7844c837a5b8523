import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

/**
 * Deletes a file or folder. expo-file-system throws for one that is missing.
 * @param {File | Directory} item
 */
export function removeIfThere(item) {
  if (item.exists) item.delete();
}

/**
 * Removes a file that the picker, the manipulator or the printer left in the cache.
 * @param {string} uri
 */
export function discardTemporaryFile(uri) {
  removeIfThere(new File(uri));
}

/**
 * Puts a picture in the cache, for the manipulator to read. Pass it to `discardTemporaryFile` afterwards.
 * @param {Uint8Array} bytes
 * @returns {string} its URI
 */
export function writeTemporaryFile(bytes) {
  const file = new File(Paths.cache, "ImageManipulator", `drawn-${Date.now()}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

/**
 * What the picker has left in the cache, largest first. Android's camera writes there, even if the app is killed.
 * @returns {{ uri: string, size: number }[]}
 */
export function leftByPicker() {
  const folder = new Directory(Paths.cache, "ImagePicker");
  const files = folder.exists ? folder.list().filter((item) => item instanceof File) : [];
  return files.map(({ uri, size }) => ({ uri, size })).sort((one, other) => other.size - one.size);
}

// Where our libraries put pictures and PDFs. The rest of the cache is the system's and Expo's.
const CACHE_FOLDERS = ["ImagePicker", "ImageManipulator", "Print"];

/**
 * A folder of files that the system never empties. Keep names, not URIs: iOS moves the folder on updates.
 * @param {string} folderName
 */
export function openFiles(folderName) {
  const folder = new Directory(Paths.document, folderName);
  const file = (name) => new File(folder, name);
  return {
    async write(name, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      // Written aside and then moved, so that a full disk or a kill leaves no half file under a good name.
      const unfinished = file(`${name}.part`);
      unfinished.write(bytes);
      await unfinished.move(file(name), { overwrite: true });
    },
    read: (name) => file(name).bytes(),
    has: async (name) => file(name).exists,
    remove: async (name) => removeIfThere(file(name)),
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    uri: async (name) => file(name).uri,
    formPart: async (name, type) => ({ uri: file(name).uri, name, type }),
    async wipe() {
      removeIfThere(folder);
      for (const name of CACHE_FOLDERS) removeIfThere(new Directory(Paths.cache, name));
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
