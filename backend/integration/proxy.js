import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import path from "node:path";
import { Agent, setGlobalDispatcher } from "undici";
import { expect, onTestFinished } from "vitest";
import { call, newDataDir } from "../testing/server.js";

const OPERATORS_PAGE = fs.readFileSync(new URL("../../docs/operators.md", import.meta.url), "utf8");

/** The text on the operator's page that a pattern's group matches. */
export const fromOperatorsPage = (pattern) => pattern.exec(OPERATORS_PAGE)[1];

/** Makes a certificate for 127.0.0.1, in a folder that is removed when the test ends. */
export function aCertificate() {
  const folder = newDataDir();
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  // Started by root, nginx writes large bodies here as another user.
  fs.chmodSync(folder, 0o755);
  const request = "req -x509 -newkey rsa:2048 -nodes -subj /CN=Test -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", `${request} -keyout key.pem -out fullchain.pem`.split(" "), {
    cwd: folder,
    stdio: "pipe",
  });
  const [keyFile, file] = ["key.pem", "fullchain.pem"].map((name) => path.join(folder, name));
  return { folder, file, tls: { key: fs.readFileSync(keyFile), cert: fs.readFileSync(file) } };
}

async function freePort() {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/**
 * Runs nginx until the test ends, with the operator's page's configuration. Only its ports and the
 * certificate's folder are changed. From then on, `fetch` trusts the certificate.
 * @param {{ url: string }} server
 * @param {ReturnType<typeof aCertificate>} certificate
 * @returns {Promise<{ url: string }>}
 */
export async function startNginx(server, { folder, tls }) {
  const address = `127.0.0.1:${await freePort()}`;
  const site = fromOperatorsPage(/```nginx\n(.*?)```/s)
    .replace("listen 443", `listen ${address}`)
    .replace("http://127.0.0.1:3000", server.url)
    .replaceAll("/etc/ssl/logbook", folder);
  expect(site).toContain(address);
  expect(site).toContain(server.url);
  const folders = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (use) => `${use}_temp_path ${use};`,
  );
  const file = path.join(folder, "nginx.conf");
  fs.writeFileSync(
    file,
    `daemon off; pid nginx.pid; events {} http { access_log off; ${folders.join(" ")} ${site} }`,
  );

  // Debian keeps it in a folder that only root has on the PATH.
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const nginx = spawn("nginx", ["-p", folder, "-c", file, "-e", "stderr"], { env, stdio: "inherit" });
  await once(nginx, "spawn");
  const exited = once(nginx, "exit");
  onTestFinished(() => nginx.kill() && exited);

  setGlobalDispatcher(new Agent({ connect: { ca: tls.cert } }));
  const proxy = { url: `https://${address}` };
  await expect.poll(() => call(proxy, "GET /health"), { timeout: 20_000 }).toMatchObject({ status: 200 });
  return proxy;
}
