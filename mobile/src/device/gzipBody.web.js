import { gzipSync, strToU8 } from "fflate";

/**
 * The body to hand over for a request with `Content-Encoding: gzip`. A browser compresses nothing itself.
 * @param {string} text
 * @returns {ArrayBuffer}
 */
export const gzipBody = (text) => gzipSync(strToU8(text), { mtime: 0 }).slice().buffer;
