import { EVERYONE, hashSchema, LIMITS, STUDENTS } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { download } from "../middleware/download.js";
import { reply } from "../middleware/envelope.js";
import { largeCall } from "../middleware/largeCall.js";
import { upload } from "../middleware/upload.js";
import { findMissingFiles, readFile, readSignatures, storeFiles } from "../services/records/files.service.js";
import { countReceived, storePiece } from "../services/records/pieces.service.js";
import { assertAtMost, bodyOf, headSchema, idOf, queryOf } from "./input.js";

const lookupSchema = z.object({ ids: z.array(hashSchema) });
const bytesSchema = z.coerce.number().int().min(0).max(LIMITS.photoBytes);
const pieceSchema = headSchema.extend({ offset: bytesSchema, size: bytesSchema });

const partsOf = ({ files = [] }) => files.map(({ buffer }) => buffer);

/**
 * Photos and signatures.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function fileRoutes(context) {
  const student = allow(context, STUDENTS);
  return Router()
    .post(
      "/files",
      student,
      largeCall(
        LIMITS.uploadBytes,
        upload,
        reply((request) =>
          storeFiles(context, request.user, partsOf(request), queryOf(headSchema, request).head),
        ),
      ),
    )
    .get(
      "/files/:id/pieces",
      student,
      reply((request) => countReceived(context, request.user, idOf("file", request))),
    )
    .post(
      "/files/:id/pieces",
      student,
      largeCall(
        LIMITS.uploadBytes,
        upload,
        reply((request) => {
          const place = { ...queryOf(pieceSchema, request), id: idOf("file", request) };
          return storePiece(context, request.user, place, partsOf(request));
        }),
      ),
    )
    .post(
      "/files/signatures",
      student,
      largeCall(
        LIMITS.signatureFetches * LIMITS.signatureBytes,
        reply((request) => {
          assertAtMost(request.body?.ids, LIMITS.signatureFetches);
          return readSignatures(context, request.user, bodyOf(lookupSchema, request).ids);
        }),
      ),
    )
    .post(
      "/files/missing",
      student,
      reply((request) => {
        assertAtMost(request.body?.ids, LIMITS.fileLookups);
        return findMissingFiles(context, request.user, bodyOf(lookupSchema, request).ids);
      }),
    )
    .get(
      "/files/:id",
      allow(context, EVERYONE),
      download((request) => readFile(context, request.user, idOf("file", request))),
    );
}
