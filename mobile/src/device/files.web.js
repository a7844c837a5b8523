/**
 * Lets go of a picture that the picker or the manipulator holds in memory.
 * @param {string} uri
 */
export function discardTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}

/**
 * Holds a picture in memory, for the manipulator to read. Pass it to `discardTemporaryFile` afterwards.
 * @param {Uint8Array} bytes
 * @returns {string} its URI
 */
export const writeTemporaryFile = (bytes) => URL.createObjectURL(new Blob([bytes]));

/** A browser's picker leaves nothing behind. */
export const leftByPicker = () => [];

/**
 * A folder of files, kept in the browser's cache storage so that it outlives a reload.
 * @param {string} folderName
 */
export function openFiles(folderName) {
  const uris = new Map();
  const folder = () => caches.open(folderName);
  const find = (name) => caches.match(`/${name}`, { cacheName: folderName });

  async function blobOf(name) {
    const response = await find(name);
    if (!response) throw new Error(`There is no file named ${name}.`);
    return response.blob();
  }

  function forget(name) {
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
  }

  return {
    write: async (name, bytes) => (await folder()).put(`/${name}`, new Response(bytes)),
    read: async (name) => new Uint8Array(await (await blobOf(name)).arrayBuffer()),
    has: async (name) => Boolean(await find(name)),
    async remove(name) {
      forget(name);
      await (await folder()).delete(`/${name}`);
    },
    list: async () => (await (await folder()).keys()).map(({ url }) => url.split("/").at(-1)),
    async uri(name) {
      if (!uris.has(name)) uris.set(name, URL.createObjectURL(await blobOf(name)));
      return uris.get(name);
    },
    formPart: async (name, type) => new File([await blobOf(name)], name, { type }),
    async wipe() {
      [...uris.keys()].forEach(forget);
      await caches.delete(folderName);
    },
  };
}
