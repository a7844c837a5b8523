import {
  askByMail,
  confirmByMail,
  correctAddress,
  getAddressee,
} from "@/services/signOff/mailSignOff.service";
import { useLogbookAction, useLogbookQuery } from "./useLogbook";

/** `run(ids, { name, email })` asks someone who is not here to decide. */
export const useAskByMail = () => useLogbookAction(askByMail);

/** `run(id, { name, email })` sends a record's whole request to another address. */
export const useCorrectAddress = () => useLogbookAction(correctAddress);

/** `run(ids)` has sittings whose PIN did not count confirmed by e-mail. */
export const useConfirmByMail = () => useLogbookAction(confirmByMail);

/** Whom a record's request went to, and what would go to a corrected address. */
export const useAddressee = (id) =>
  useLogbookQuery(["addressee", id], (phone) => getAddressee(phone, id), { readOnce: true });
