import { z } from "zod";
import { LIMITS } from "./limits.js";
import { textSchema } from "./schemas/fields.js";

const requiredText = (name, limit) =>
  textSchema(name, limit).refine((text) => text.trim(), `${name} is empty.`);

/** What a member of staff writes in a broadcast or in feedback. */
export const messageTextSchema = z.object({
  title: requiredText("The title", LIMITS.messageTitleLength),
  body: requiredText("The message", LIMITS.messageBodyLength),
});
