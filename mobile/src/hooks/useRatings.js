import { getRatings } from "@/services/program/rating.service";
import { useLogbookQuery } from "./useLogbook";

/** How signers have rated a skill lately. */
export const useRatings = (skillId) =>
  useLogbookQuery(["ratings", skillId], (phone) => getRatings(phone, skillId));
