import { MB } from "@practicum-logbook/domain";

// An upload's progress, on iOS and Android alike, counts the bytes handed to the socket. Its buffer can take a
// whole photo at once, and nothing is reported while that drains. So those bytes are given time to leave.
const SOCKET_BUFFER_BYTES = MB;
// 32 kbit/s.
const SLOWEST_BYTES_PER_MS = 4;

/**
 * Watches one call, from now, for a time in which nothing moves either way.
 * @param {number} timeout in milliseconds
 * @param {() => void} onStall
 * @returns {{ listeners: object, stop: () => void }} `listeners` are options of an axios request
 */
export function startStallTimer(timeout, onStall) {
  let timer = setTimeout(onStall, timeout);
  let stopped = false;

  function restart(bufferedBytes) {
    clearTimeout(timer);
    // axios spaces out its reports, so one can come after the call has ended.
    if (!stopped) timer = setTimeout(onStall, timeout + bufferedBytes / SLOWEST_BYTES_PER_MS);
  }

  return {
    listeners: {
      onUploadProgress: ({ loaded }) => restart(Math.min(loaded, SOCKET_BUFFER_BYTES)),
      onDownloadProgress: () => restart(0),
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
