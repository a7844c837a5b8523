import { MB } from "@practicum-logbook/domain";
import { pageWriter } from "./page.js";
import { startThread } from "./thread.js";

// A shorter report would be over before a thread had started.
const LONG_REPORT = 10 * MB;
// How far to read on while an earlier page is with the thread.
const MOST_AHEAD = 3 * MB;

// Only JSON is worth a thread, since other rows cost as much to send to one as to write.
const jsonSize = ({ rows }) => rows.reduce((sum, row) => sum + (typeof row === "string" ? row.length : 0), 0);

/**
 * Writes a report's pages, in order. A thread helps with a long one, and a page that it has no room for is written here.
 * @param {import("./page.js").Layout} layout
 * @param {AsyncIterable<import("./page.js").Page>} pages
 * @returns {AsyncIterable<Uint8Array>}
 */
export async function* writePages(layout, pages) {
  const write = pageWriter(layout);
  const begun = [];
  let thread;
  let read = 0;
  const finishOldest = () => begun.shift().csv ?? thread.receive();
  try {
    for await (const page of pages) {
      const start = read;
      read += jsonSize(page);
      if (read > LONG_REPORT) thread ??= startThread(layout);
      if (thread?.hasRoom()) {
        thread.send(page);
        begun.push({ start });
      } else {
        begun.push({ start, csv: write(page) });
      }
      while (begun.length > 0 && (begun[0].csv || read - begun[0].start > MOST_AHEAD)) yield finishOldest();
    }
    while (begun.length > 0) yield finishOldest();
  } finally {
    await thread?.stop();
  }
}
