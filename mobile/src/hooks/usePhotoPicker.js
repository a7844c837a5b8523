import { countOf, LIMITS } from "@practicum-logbook/domain";
import { useCallback, useEffect } from "react";
import { pickPhotos, recoverPickedPhotos } from "@/device/photos";
import { openEntryForm } from "@/services/logbook/entry.service";
import { autosaveForm } from "@/services/logbook/form.service";
import { addPhoto, noteOpenPick, takeOpenPick } from "@/services/logbook/photo.service";
import { pickOf, setPick, usePicksStore } from "@/store/picks.store";
import { useLogbookQuery, usePhone } from "./useLogbook";

const MOST = LIMITS.photosPerEntry;

const CUT_SHORT = "The phone closed the app while you were adding a photo.";
const CHECK_IT = `${CUT_SHORT} Check that the right one came back.`;
const NONE_CAME = `${CUT_SHORT} None came back, so add it again.`;

const joined = (photoIds, more) => [...new Set([...photoIds, ...more])];

/** Keeps what fits beside the photos that a form `has`, and says what became of the rest. */
async function keepPicked(phone, has, { photos, unreadable, surplus }) {
  const problems = new Set();
  const photoIds = [];
  let leftOut = surplus;
  for (const bytes of photos) {
    try {
      if (joined(has, photoIds).length < MOST) photoIds.push(await addPhoto(phone, bytes));
      else leftOut += 1;
    } catch (error) {
      problems.add(error.message);
    }
  }
  if (joined(has, photoIds).length < has.length + photoIds.length)
    problems.add("That photo is already here.");
  if (unreadable > 0) {
    problems.add(
      `${countOf(unreadable, "file")} can't be opened as a picture. Choose a photo, or take a new one.`,
    );
  }
  if (leftOut > 0)
    problems.add(`An entry holds ${MOST} photos, so ${countOf(leftOut, "photo")} could not be added.`);
  return { photoIds, problem: [...problems].join(" ") };
}

/**
 * Adds photos to a form. They reach it even if it is left, or opened again, before they arrive.
 * @param {import("react-hook-form").UseFormReturn} fields
 * @param {(values: object) => Promise<boolean>} keepNow from `useAutosave`
 * @returns {import("@/store/picks.store").Pick & { run: (source: "camera" | "library") => Promise<void> }}
 */
export function usePhotoPicker({ getValues, setValue }, keepNow) {
  const phone = usePhone();
  const id = getValues("id");
  const pick = usePicksStore((picks) => picks[id]);

  const receive = useCallback(
    (photoIds) => {
      setValue("photoIds", joined(getValues("photoIds"), photoIds));
      return keepNow(getValues());
    },
    [getValues, setValue, keepNow],
  );

  useEffect(() => {
    const earlier = pickOf(id);
    if (earlier?.pending) setPick(id, { ...earlier, receive });
    // They may have arrived after this form read its values.
    if (earlier?.photoIds?.length > 0) receive(earlier.photoIds);
    return () => {
      if (!pickOf(id)?.pending) setPick(id, undefined);
    };
  }, [id, receive]);

  async function fetchPhotos(source) {
    const has = getValues("photoIds");
    const { denied, ...picked } = await pickPhotos({ source, limit: MOST - has.length });
    const { photoIds, problem } = await keepPicked(phone, has, picked);
    setPick(id, { ...pickOf(id), photoIds });
    const wanted = photoIds.length === 0 || (await pickOf(id).receive(photoIds));
    return wanted ? { denied, problem, photoIds } : undefined;
  }

  async function run(source) {
    if (pickOf(id)?.pending) return;
    setPick(id, { pending: true, receive });
    // The app may be ended behind the camera.
    await keepNow(getValues());
    try {
      await noteOpenPick(phone, { formId: id, source });
      setPick(id, await fetchPhotos(source).finally(() => noteOpenPick(phone, null)));
    } catch (error) {
      setPick(id, { problem: error.message });
    }
  }

  return { ...pick, run };
}

async function recoverIntoItsForm(phone) {
  if (Object.values(usePicksStore.getState()).some((pick) => pick?.pending)) return null;
  const cutShort = await takeOpenPick(phone);
  const picked = await recoverPickedPhotos(cutShort?.source);
  if (!cutShort) return null;
  const { values, ...form } = await openEntryForm(phone, { id: cutShort.formId });
  const { photoIds, problem } = await keepPicked(phone, values.photoIds, picked);
  await autosaveForm(phone, { ...form, values: { ...values, photoIds: joined(values.photoIds, photoIds) } });
  setPick(values.id, { problem: problem || (photoIds.length > 0 ? CHECK_IT : NONE_CAME) });
  return values.id;
}

/**
 * Android may end the app while the camera is open. This puts the photo into the form that asked for it, or
 * has that form say that none came back.
 * @returns {import("@tanstack/react-query").UseQueryResult} that form's id, or `null` if nothing was left over
 */
export const useRecoveredPhotos = () =>
  useLogbookQuery(["recoveredPhotos"], recoverIntoItsForm, { readOnce: true });
