/** @typedef {{ info: (line: string) => void, error: (line: string, error?: Error) => void }} Logger */

const ignore = () => {};

// A database error's other fields can quote the row that caused it, so only the stack is written.
const writeError = (line, error) => console.error(error ? `${line}\n${error.stack}` : line);

/**
 * The server's own log: requests on standard output, faults on standard error.
 * @param {"info" | "error" | "silent"} level
 * @returns {Logger}
 */
export function createLogger(level) {
  return {
    info: level === "info" ? (line) => console.log(line) : ignore,
    error: level === "silent" ? ignore : writeError,
  };
}
