import { LIMITS, MB, RuleError } from "@practicum-logbook/domain";
import multer from "multer";
import { Refusal } from "../utils/refusal.js";

const FRAMING_BYTES = MB;

const tooLarge = () =>
  new Refusal(
    "tooLarge",
    "too_large",
    `An upload takes at most ${LIMITS.uploadFiles} files of ${LIMITS.photoBytes / MB} MB each, ` +
      `${LIMITS.uploadBytes / MB} MB in all.`,
  );

// Multer limits each file but not their sum, which is what bounds the memory of a request.
const boundedMemory = {
  _handleFile(request, { stream }, done) {
    const chunks = [];
    let size = 0;
    const finish = () => done(null, { buffer: Buffer.concat(chunks) });
    const gather = (chunk) => {
      size += chunk.length;
      request.uploadedBytes = (request.uploadedBytes ?? 0) + chunk.length;
      if (size <= LIMITS.photoBytes && request.uploadedBytes <= LIMITS.uploadBytes) return chunks.push(chunk);
      stream.off("data", gather).off("end", finish);
      return done(tooLarge());
    };
    stream.on("data", gather).on("end", finish);
  },
  _removeFile: (_request, _file, done) => done(null),
};

const limits = { files: LIMITS.uploadFiles, fields: 10, fieldSize: 1024, parts: LIMITS.uploadFiles + 11 };
const readParts = multer({ storage: boundedMemory, limits }).array("file");

function asRefusal(error) {
  if (error instanceof RuleError) return error;
  if (["LIMIT_FILE_COUNT", "LIMIT_PART_COUNT"].includes(error.code)) return tooLarge();
  return new RuleError("invalid", "The upload can't be read. Send each file as a multipart part named file.");
}

/**
 * Reads the parts named `file` into `request.files`, within the limits of an upload.
 * @type {import("express").RequestHandler}
 */
export function upload(request, response, next) {
  if (Number(request.get("Content-Length")) > LIMITS.uploadBytes + FRAMING_BYTES) throw tooLarge();
  readParts(request, response, (error) => next(error && asRefusal(error)));
}
