import { LIMITS } from "@practicum-logbook/domain";
import { pickPhotos, recoverPickedPhotos } from "@/device/photos";
import { openEntryForm } from "@/services/entry.service";
import { autosaveForm, listUnfinishedForms } from "@/services/form.service";
import { addPhoto } from "@/services/photo.service";
import { useLogbookAction, useLogbookQuery } from "./useLogbook";

async function withPhotos(phone, photoIds, photos) {
  const ids = new Set(photoIds);
  for (const bytes of photos) {
    if (ids.size < LIMITS.photosPerEntry) ids.add(await addPhoto(phone, bytes));
  }
  return [...ids];
}

/** `run(source, photoIds)` asks the camera or library for more photos, and gives `{ denied, photoIds }`. */
export function usePhotoPicker() {
  return useLogbookAction(async (phone, source, photoIds) => {
    const { denied, photos } = await pickPhotos({ source, limit: LIMITS.photosPerEntry - photoIds.length });
    return { denied, photoIds: await withPhotos(phone, photoIds, photos) };
  });
}

async function recoverIntoLastForm(phone) {
  const photos = await recoverPickedPhotos();
  if (photos.length === 0) return null;
  const last = (await listUnfinishedForms(phone)).find(({ recordType }) => recordType === "entry");
  const form = await openEntryForm(phone, { id: last?.id });
  const photoIds = await withPhotos(phone, form.values.photoIds, photos);
  await autosaveForm(phone, { ...form, values: { ...form.values, photoIds } });
  return form.values.id;
}

/**
 * Android may end the app while the camera is open. This puts the photo into the form that asked for it.
 * @returns {import("@tanstack/react-query").UseQueryResult} that form's id, or `null` if nothing was left over
 */
export const useRecoveredPhotos = () =>
  useLogbookQuery(["recoveredPhotos"], recoverIntoLastForm, { readOnce: true });
