import {
  dismissNotices,
  getPatient,
  getRecord,
  getRejectionToAnswer,
  listSignable,
} from "@/services/logbook/detail.service";
import { getSignaturePath } from "@/services/logbook/file.service";
import { photoUri } from "@/services/logbook/photo.service";
import {
  deleteRecord,
  returnToDraft,
  submitRecord,
  submitRecords,
  takeBackSubmission,
  withdrawSignOff,
} from "@/services/logbook/record.service";
import { skipFailedPhotos } from "@/services/sync/status.service";
import { useLogbookAction, useLogbookQuery } from "./useLogbook";

// What entries and shifts share. Each service's own comment describes its data.

/** Everything about one entry or shift; `null` if it is gone. Without an id it reads nothing. */
export const useRecord = (id) =>
  useLogbookQuery(["record", id], (phone) => getRecord(phone, id), { enabled: Boolean(id) });

/** A patient's contact and all its entries; `null` if it is gone. */
export const usePatient = (id) => useLogbookQuery(["patient", id], (phone) => getPatient(phone, id));

/** The rejection that the form with these values has to answer, or `null`. */
export const useRejection = ({ id, correctsId }) =>
  useLogbookQuery(["rejection", id], (phone) => getRejectionToAnswer(phone, { id, correctsId }));

/** The latest entries and shifts that can be signed, to pick from. */
export const useSignableRecords = () => useLogbookQuery(["signable"], listSignable);

/** Where to show a photo from. It is fetched if it was taken on another phone. */
export const usePhotoUri = (id) =>
  useLogbookQuery(["photo", id], (phone) => photoUri(phone, id), { readOnce: true });

/** A signature's SVG path. It is fetched if it was drawn on another phone. */
export const useSignaturePath = (id) =>
  useLogbookQuery(["signature", id], (phone) => getSignaturePath(phone, id), { readOnce: true });

/** `run(...ids)` submits saved drafts. */
export const useSubmitRecord = () => useLogbookAction(submitRecord);

/** `run(ids)` submits the drafts that are ready, and gives the problems of the rest. */
export const useSubmitRecords = () => useLogbookAction(submitRecords);

/** `run(...ids)` turns submissions back into drafts. */
export const useTakeBack = () => useLogbookAction(takeBackSubmission);

/** `run(...ids)` turns rejected records into drafts. */
export const useReturnToDraft = () => useLogbookAction(returnToDraft);

/** `run(...ids)` deletes drafts. */
export const useDeleteRecord = () => useLogbookAction(deleteRecord);

/** `run(ids)` clears the notices about some records. */
export const useDismissNotices = () => useLogbookAction(dismissNotices);

const REMEDIES = {
  canTakeBack: takeBackSubmission,
  canWithdraw: withdrawSignOff,
  canSkipPhotos: skipFailedPhotos,
};

/** `run(flag, id)` takes the way out that a flag of a record's `waiting` offers. */
export const useSyncRemedy = () => useLogbookAction((phone, flag, id) => REMEDIES[flag](phone, id));
