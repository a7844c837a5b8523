import { gzipSync } from "node:zlib";
import { AxiosError } from "axios";
import { onTestFinished, vi } from "vitest";

const STEP_MS = 250;
const ROUND_TRIP_MS = 300;
const HEADER_BYTES = 600;

function bytesSent({ data, transformRequest }) {
  if (data instanceof FormData) return data.getAll("file").reduce((total, { size }) => total + size, 0);
  return transformRequest ? transformRequest(data).byteLength : JSON.stringify(data ?? "").length;
}

/**
 * Puts a phone on a narrow link, where time passes only on the test's clock and timers. As on a real phone, an
 * upload is reported as sent as soon as the socket's buffer has it.
 * @param {{ device: object, clock: object }} world
 * @param {object} options
 * @param {number} options.kbits its width each way, a second
 * @param {number} [options.bufferBytes]
 * @param {() => number} [options.lifetime] how many milliseconds each request has before the link cuts it
 * @returns {object} `seconds` has passed so far; `calls` are those answered; `onStep` runs as time passes
 */
export function useThinLink(
  { device, clock },
  { kbits, bufferBytes = 1024 * 1024, lifetime = () => Infinity },
) {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => vi.useRealTimers());
  const link = { kbits, seconds: 0, calls: [], onStep: async () => {} };

  device.network = async (request, send) => {
    let life = lifetime();
    async function pass(ms) {
      link.seconds += ms / 1000;
      life -= ms;
      clock.advance(ms);
      vi.advanceTimersByTime(ms);
      await link.onStep(request);
      if (request.signal.aborted || life < 0) throw new AxiosError("Network Error", "ERR_NETWORK");
    }
    async function carry(bytes, report) {
      for (let carried = 0; carried < bytes;) {
        report(carried);
        const step = Math.min(STEP_MS, Math.ceil(((bytes - carried) * 8) / link.kbits));
        await pass(step);
        carried += (step * link.kbits) / 8;
      }
    }

    const sent = bytesSent(request);
    let reported = 0;
    await carry(sent + HEADER_BYTES, (carried) => {
      const loaded = Math.min(carried + bufferBytes, sent);
      if (loaded > reported) request.onUploadProgress({ loaded });
      reported = loaded;
    });
    const response = await send();
    await pass(ROUND_TRIP_MS);
    let arrived = 0;
    await carry(gzipSync(response.data).length + HEADER_BYTES, (loaded) => {
      if (loaded > arrived) request.onDownloadProgress({ loaded });
      arrived = loaded;
    });
    link.calls.push({ route: `${request.method} ${request.url}`, sent, seconds: link.seconds });
    return response;
  };
  return link;
}
