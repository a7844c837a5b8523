import { answersTo, openingVerdict, PIN_LENGTH } from "@practicum-logbook/domain";
import { useCallback, useMemo, useState } from "react";
import { tick } from "@/device/haptics";
import {
  answerProblems,
  openSitting,
  signSitting,
  sittingProblems,
  verdictProblems,
} from "@/services/signOff/signOff.service";
import { canCheckPin, checkSitting, sittingOutcome } from "@/services/signOff/sittingCheck.service";
import { useLogbookAction, useLogbookQuery } from "./useLogbook";
import { useSigner } from "./useSigner";

const STEP_PROBLEMS = { check: verdictProblems, evaluate: answerProblems };
const STEP_OF_FIELD = { records: "check", verdict: "check", answer: "evaluate" };
const FIELD_OF_SETBACK = { wrong_pin: "pin", pin_changed: "pin", signer_not_allowed: "email" };
const OTHER_WORDS = "Earlier decisions and answers go with the name that is chosen. Check each item again.";

/** What a preceptor is asked to sign. A sync doesn't change it under their eyes. */
export function useSitting(ids) {
  return useLogbookQuery(["sitting", ids], (phone) => openSitting(phone, ids), { readOnce: true });
}

/** What has become of the sitting that signed some records. It follows each sync. */
export function useSittingOutcome(ids) {
  return useLogbookQuery(["sittingOutcome", ids], (phone) => sittingOutcome(phone, ids), { gcTime: 0 });
}

function useProblems() {
  const [problems, setProblems] = useState({});
  // With nothing to clear they stay the same object, so a keystroke redraws only its own item.
  const settle = useCallback((...fields) => {
    const without = (all) =>
      Object.fromEntries(Object.entries(all).filter(([field]) => !fields.includes(field)));
    setProblems((all) => (fields.some((field) => field in all) ? without(all) : all));
  }, []);
  return { problems, setProblems, settle, add: (more) => setProblems((all) => ({ ...all, ...more })) };
}

function useVerdicts(records, signerId, settle) {
  const [decided, setDecided] = useState({});
  const opening = useMemo(
    () => records.map((record) => ({ record, ...openingVerdict(record, signerId) })),
    [records, signerId],
  );
  const saidBy = (record, id) => JSON.stringify({ ...openingVerdict(record, id), ...decided[record.id] });
  return {
    verdicts: opening.map((verdict) => ({ ...verdict, ...decided[verdict.record.id] })),
    touched: Object.keys(decided).length > 0,
    differFor: (id) => records.some((record) => saidBy(record, id) !== saidBy(record, signerId)),
    /** Changes part of a record's verdict, and clears the problem of one field. */
    change: useCallback(
      (id, part, field = `verdict.${id}`) => {
        setDecided((all) => ({ ...all, [id]: { ...all[id], ...part } }));
        settle(field);
      },
      [settle],
    ),
  };
}

function stepsFor(records) {
  if (records.some(({ asked }) => asked.length > 0)) return ["check", "evaluate", "sign"];
  return records.length > 1 ? ["check", "sign"] : ["all"];
}

// A copy whose twin is verified can only be rejected, or left as it is.
const isLeftOut = ({ record, decision }) => Boolean(record.verifiedCopyId) && !decision;

/**
 * A signer's steps, decisions, answers and signature, from the first tap until the server's answer.
 * @param {ReturnType<typeof useSitting>} query with at least one record in its data
 * @param {(signed: object) => void} onSigned gets `preceptor`, `byMail`, `verdicts` and `checkSitting`'s `outcome`
 */
export function useSittingForm(query, onSigned) {
  const { records } = query.data;
  const connection = useLogbookQuery(["connection"], canCheckPin, { readOnce: true });
  const { problems, setProblems, settle, add } = useProblems();
  const signer = useSigner(query.data, { settle, add });
  const { verdicts, touched, differFor, change } = useVerdicts(records, signer.id, settle);
  const [wanted, setStep] = useState("check");

  const steps = stepsFor(records);
  const at = Math.max(0, steps.indexOf(wanted));
  const toSign = verdicts
    .filter((verdict) => !isLeftOut(verdict))
    .map((verdict) => ({ ...verdict, answers: answersTo(verdict.record.asked, verdict.answers) }));
  const { person: preceptor, byMail, pin, repeat, strokes } = signer;
  // With nobody to check it, one slip would undo many items after the preceptor has gone.
  const mayRepeat = toSign.length > 1 && !byMail;

  function report(found) {
    setProblems(found);
    setStep(STEP_OF_FIELD[Object.keys(found)[0].split(".")[0]] ?? "sign");
  }

  async function showSetback({ code, message }) {
    await query.refetch();
    report({ [FIELD_OF_SETBACK[code] ?? "records"]: message });
  }

  const signing = useLogbookAction(async (phone) => {
    const sitting = { preceptor, byMail, pin, strokes, verdicts: toSign };
    const found = sittingProblems(sitting, phone.clock.now());
    if (Object.keys(found).length > 0) return report(found);

    let connected = connection.data;
    // The signal may have gone since the screen opened.
    if (mayRepeat && repeat !== pin && connected !== false) connected = (await connection.refetch()).data;
    if (mayRepeat && repeat !== pin && !connected) return report({ repeat: "Type your PIN once more." });

    try {
      await signSitting(phone, sitting);
    } catch (error) {
      if (error.fields?.email) return report(error.fields);
      if (!["changed", "not_found", "in_conflict"].includes(error.code)) throw error;
      return showSetback(error);
    }
    const ids = toSign.map(({ record }) => record.id);
    const outcome = await checkSitting(phone, ids, { connected }).finally(signer.clearPins);
    if (outcome.setback) return showSetback(outcome.setback);
    tick();
    return onSigned({ outcome, preceptor, byMail, verdicts: toSign });
  });

  return {
    ...{ signer, verdicts, toSign, problems, signing, change },
    step: { name: steps[at], number: at + 1, of: steps.length },
    asksTwice: pin.length === PIN_LENGTH && mayRepeat && !connection.data,
    begun: strokes.length > 0 || touched,
    back: () => setStep(steps[at - 1]),
    /** Goes on to the next step or signs, unless something on this one is missing. */
    next() {
      if (at === steps.length - 1) return signing.run();
      const found = STEP_PROBLEMS[steps[at]](toSign);
      setProblems(found);
      return Object.keys(found).length === 0 && setStep(steps[at + 1]);
    },
    chooseSigner(id) {
      signer.choose(id);
      // Earlier words fill in only their own signer's form, and nobody signs what they have not seen.
      if (at > 0 && differFor(id)) report({ records: OTHER_WORDS });
    },
  };
}
