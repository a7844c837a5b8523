import { useEffect, useState } from "react";
import { onForegroundChange } from "@/device/appState";
import { autosaveForm, discardForm } from "@/services/logbook/form.service";
import { useLogbookAction, usePhone } from "./useLogbook";

function createKeeper(phone, form, isBlank, report) {
  let latest = form.recovered ? form.values : null;
  let behind = false;
  let writing = false;
  let finished = false;

  async function attempt(write) {
    behind = false;
    if (finished) return false;
    try {
      await write();
      report({ kept: true, error: null });
    } catch (error) {
      report({ kept: false, error });
    }
    return true;
  }

  const keepNow = (values = latest) =>
    attempt(() => autosaveForm(phone, { ...form, values: (latest = values) }));

  // A form that was only looked at writes nothing.
  const flush = () => latest && latest !== form.values && keepNow();

  return {
    keepNow,
    // Changes made during a write share the next one, so a slow disk builds no backlog.
    async keep(values) {
      latest = values;
      behind = true;
      if (writing) return;
      writing = true;
      while (behind) await keepNow();
      writing = false;
    },
    flush,
    leave() {
      if (latest && !form.base && isBlank(latest)) attempt(() => discardForm(phone, latest.id));
      else flush();
    },
    async finish(work) {
      // A second tap, or an autosave queued behind the save, would bring the saved text back as unfinished.
      if (finished) return { ok: false };
      finished = true;
      const outcome = await work();
      finished = outcome.ok;
      if (!finished && latest) await keepNow();
      return outcome;
    },
  };
}

/**
 * Keeps what is typed in a form, without holding up the typing: on each change, and again when the
 * app goes to the background or the screen closes.
 * @param {import("@/services/logbook/form.service").Form} form as it was opened
 * @param {(values: object) => boolean} [isBlank] tells a new form that is not worth coming back to
 * @returns {{ keep: (values: object) => void, keepNow: (values: object) => Promise<boolean>,
 *   finish: (save: () => Promise<{ ok: boolean }>) => Promise<object>, discard: object, kept: boolean,
 *   error: Error | null }} call `keep` on each change, and save through `finish`, which ends the autosaving if
 *   the save works; `keepNow` gives false once it has ended;
 *   `discard` is an action that throws the text away
 */
export function useAutosave(form, isBlank = () => false) {
  const phone = usePhone();
  const [kept, setKept] = useState(Boolean(form.recovered));
  const [error, setError] = useState(null);
  const [keeper] = useState(() =>
    createKeeper(phone, form, isBlank, (outcome) => {
      setKept(outcome.kept);
      setError(outcome.error);
    }),
  );
  const discard = useLogbookAction(discardForm);

  useEffect(() => {
    const stopListening = onForegroundChange(keeper.flush);
    return () => {
      stopListening();
      keeper.leave();
    };
  }, [keeper]);

  return {
    keep: keeper.keep,
    keepNow: keeper.keepNow,
    finish: keeper.finish,
    discard: { ...discard, run: () => keeper.finish(() => discard.run(form.values.id)) },
    kept,
    error,
  };
}
