import { EVERYONE, parseOrRefuse } from "@practicum-logbook/domain";
import { Expo } from "expo-server-sdk";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { registerDevice } from "../services/messaging/device.service.js";

const registrationSchema = z.object({
  pushToken: z
    .string()
    .refine(
      (token) => /^[!-~]{1,200}$/.test(token) && Expo.isExpoPushToken(token),
      "That is not an Expo push token.",
    ),
  platform: z.enum(["ios", "android", "web"]),
});

/**
 * Registers a device for notifications.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function deviceRoutes(context) {
  return Router().post(
    "/devices",
    allow(context, EVERYONE),
    reply(({ user, body }) => registerDevice(context, user, parseOrRefuse(registrationSchema, body))),
  );
}
