/**
 * The body to hand over for a request with `Content-Encoding: gzip`. React Native compresses such text itself,
 * on both systems. Bytes compressed here would not do: Android drops that header unless the body is text.
 * @param {string} text
 * @returns {string}
 */
export const gzipBody = (text) => text;
