import { once } from "node:events";
import { LIMITS } from "@practicum-logbook/domain";
import express from "express";
import { expect, onTestFinished, test, vi } from "vitest";
import { download } from "../../src/middleware/download.js";

test("one account's downloads take turns, all arrive, and hold back nobody else's", async () => {
  const reading = [];
  let arrived = 0;
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const signIn = (request, _response, next) => {
    request.user = request.params;
    arrived += 1;
    next();
  };
  const readFile = async ({ user }) => {
    reading.push(user.id);
    if (user.id === "ann") await held;
    return { mimeType: "image/jpeg", bytes: Buffer.from(user.id) };
  };
  const server = express().get("/:id", signIn, download(readFile)).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  const fetchAs = async (id) => (await fetch(`http://127.0.0.1:${server.address().port}/${id}`)).text();

  const anns = Array.from({ length: 20 }, () => fetchAs("ann"));
  await vi.waitUntil(() => arrived === 20, 20_000);

  expect(await fetchAs("bo")).toBe("bo");
  expect(reading).toEqual([...Array(LIMITS.downloadsInFlight).fill("ann"), "bo"]);
  letGo();
  expect(await Promise.all(anns)).toEqual(Array(20).fill("ann"));
});
