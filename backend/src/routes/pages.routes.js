import path from "node:path";
import express, { Router } from "express";
import { contentSecurityPolicy } from "helmet";

// Metro and Vite put a hash of the content in these files' names.
const HASHED_FILES = /^(_expo|assets)\//;

/**
 * The policy for our own pages. They load nothing from elsewhere.
 * @param {Record<string, string[]>} [directives] what one page needs beyond that
 * @returns {import("express").RequestHandler}
 */
export function pagePolicy(directives) {
  return contentSecurityPolicy({
    directives: {
      fontSrc: ["'self'", "data:"],
      imgSrc: ["'self'", "data:", "blob:"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // The demo is plain HTTP, and in production every address is HTTPS already.
      upgradeInsecureRequests: null,
      ...directives,
    },
  });
}

function singlePageApp(root) {
  const setHeaders = (response, file) => {
    const isHashed = HASHED_FILES.test(path.relative(root, file).replaceAll(path.sep, "/"));
    response.set("Cache-Control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
  };
  // A deep link gets the page, which routes by itself. A missing file stays a 404.
  const deepLink = (request, response, next) => {
    if (path.extname(request.path)) return next();
    response.sendFile("index.html", { root, headers: { "Cache-Control": "no-cache" } });
  };
  return Router().use(express.static(root, { setHeaders })).get("/{*link}", deepLink);
}

// A student's own browser can record a preceptor's PIN, and may clear work that hasn't synced.
const previewOff = (_request, response) =>
  response
    .status(404)
    .type("text")
    .send(
      "Install the Practicum Logbook app on your phone: your program will tell you where to get it.\n\n" +
        "The app's web preview is off on this server. Its operator can turn it on with WEB_PREVIEW=on.\n",
    );

/**
 * Serves the staff site at /site and, if it is turned on, the phone app's web preview at /app.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function pagesRoutes({ settings }) {
  // The preview runs SQLite as WebAssembly in a worker, and reads picked photos from blob: and data: URLs.
  const previewPolicy = pagePolicy({
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    connectSrc: ["'self'", "data:", "blob:"],
  });
  return Router()
    .get("/", (_request, response) => response.redirect("/site/"))
    .use("/site", pagePolicy(), singlePageApp(settings.siteDir))
    .use("/app", settings.webPreview ? [previewPolicy, singlePageApp(settings.appDir)] : previewOff);
}
