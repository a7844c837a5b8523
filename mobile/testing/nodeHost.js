import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { gzipSync } from "node:zlib";
import { testCrypto } from "@practicum-logbook/domain/testing";
import axios from "axios";
import Database from "better-sqlite3";

// A phone's hardware under Node: real SQLite, real files and real HTTP, in a folder of its own.

function sqliteIn(folderOf, writesAtOnce) {
  return {
    async open(name) {
      const connection = new Database(join(folderOf(), name));
      const kept = new Map();
      const prepare = (sql) => {
        if (!kept.has(sql)) kept.set(sql, connection.prepare(sql));
        return kept.get(sql);
      };
      return {
        exec: async (sql) => connection.exec(sql),
        async run(sql, params) {
          // A phone's network goes on while it writes. Here no request would leave until the commit.
          if (!writesAtOnce) await setImmediate();
          return prepare(sql).run(params);
        },
        all: async (sql, params) => prepare(sql).all(params),
        close: async () => connection.close(),
      };
    },
    async remove(name) {
      for (const ending of ["", "-wal", "-shm"]) rmSync(join(folderOf(), name + ending), { force: true });
    },
  };
}

function filesIn(folder) {
  const pathOf = (name) => join(folder, name);
  return {
    async write(name, bytes) {
      mkdirSync(folder, { recursive: true });
      writeFileSync(pathOf(name), bytes);
    },
    read: async (name) => readFileSync(pathOf(name)),
    has: async (name) => existsSync(pathOf(name)),
    remove: async (name) => rmSync(pathOf(name), { force: true }),
    list: async () => (existsSync(folder) ? readdirSync(folder) : []),
    uri: async (name) => pathToFileURL(pathOf(name)).href,
    formPart: async (name, type) => new File([readFileSync(pathOf(name))], name, { type }),
    wipe: async () => rmSync(folder, { recursive: true, force: true }),
  };
}

/**
 * Makes what the services are given on a phone.
 * @param {{ folder: string, serverUrl: string, clock?: { now: () => number }, writesAtOnce?: boolean }} options
 *   `writesAtOnce` is quicker than a phone, whose writes give way to other work, so benchmarks leave it off
 * @returns {import("../src/services/phone.js").Host & { folder: string, keychain: Map<string, string> }}
 */
export function createNodeHost({ folder, serverUrl, clock = Date, writesAtOnce = false }) {
  mkdirSync(folder, { recursive: true });
  const keychain = new Map();
  const host = {
    folder,
    keychain,
    serverUrl,
    clock,
    platform: "android",
    pinKeys: null,
    crypto: testCrypto,
    http: axios.create({ proxy: false, maxRedirects: 0 }),
    // As on a phone, where React Native compresses with the system's zlib.
    gzipBody: (text) => gzipSync(text),
    secrets: {
      get: async (key) => keychain.get(key) ?? null,
      set: async (key, value) => void keychain.set(key, value),
      remove: async (key) => void keychain.delete(key),
    },
    sqlite: sqliteIn(() => host.folder, writesAtOnce),
    openFiles: (name) => filesIn(join(host.folder, name)),
  };
  return host;
}
