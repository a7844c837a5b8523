import { EVERYONE, hashSchema, LIMITS, STUDENTS } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { largeCall } from "../middleware/largeCall.js";
import { upload } from "../middleware/upload.js";
import { findMissingFiles, readFile, storeFiles } from "../services/records/files.service.js";
import { assertAtMost, bodyOf, headSchema, idOf, queryOf } from "./input.js";

const lookupSchema = z.object({ ids: z.array(hashSchema) });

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
        reply((request) => {
          const uploads = (request.files ?? []).map(({ buffer }) => buffer);
          return storeFiles(context, request.user, uploads, queryOf(headSchema, request).head);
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
    .get("/files/:id", allow(context, EVERYONE), async (request, response) => {
      const { mimeType, bytes } = await readFile(context, request.user, idOf("file", request));
      response.set("Content-Security-Policy", "default-src 'none'; sandbox").type(mimeType).send(bytes);
    });
}
