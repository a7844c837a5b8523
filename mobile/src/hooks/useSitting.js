import { openingVerdict, PIN_LENGTH } from "@practicum-logbook/domain";
import { useCallback, useEffect, useState } from "react";
import { onForegroundChange } from "@/device/appState";
import { tick } from "@/device/haptics";
import { openSitting, signSitting, sittingProblems } from "@/services/signOff.service";
import { canCheckPin, checkSitting, sittingOutcome } from "@/services/sittingCheck.service";
import { useLogbookAction, useLogbookQuery } from "./useLogbook";

const NO_PIN = { pin: "", repeat: "" };
const DIFFERENT_PINS = "The two PINs were different. Type your PIN again.";

/** What a preceptor is asked to sign. A sync doesn't change it under their eyes. */
export function useSitting(ids) {
  return useLogbookQuery(["sitting", ids], (phone) => openSitting(phone, ids), { readOnce: true });
}

/** What has become of the sitting that signed some records. It follows each sync. */
export function useSittingOutcome(ids) {
  return useLogbookQuery(["sittingOutcome", ids], (phone) => sittingOutcome(phone, ids), { gcTime: 0 });
}

// Unlike the records, the preceptors follow each sync, which may bring a lock or a first PIN.
function usePreceptors({ records, preceptors }) {
  const firstId = records[0].id;
  const { data } = useLogbookQuery(["preceptors", firstId], (phone) => openSitting(phone, [firstId]));
  return data?.placement ? data.preceptors : preceptors;
}

// The digits live in this state and nowhere else, so they go when the screen does.
function usePins() {
  const [pins, setPins] = useState(NO_PIN);
  useEffect(() => onForegroundChange(() => setPins(NO_PIN)), []);
  return [pins, setPins];
}

/**
 * A preceptor's decisions, PIN and signature, from the first tap until the server's answer.
 * @param {ReturnType<typeof useSitting>} query with at least one record in its data
 * @param {{ onProblem: (field: string) => void, onSigned: (signed: object) => void }} listeners
 *   `field` is the first key of `problems`; `signed` has `preceptor`, `verdicts` and `checkSitting`'s `outcome`
 */
export function useSittingForm(query, { onProblem, onSigned }) {
  const { records, preselectedId } = query.data;
  const preceptors = usePreceptors(query.data);
  const connection = useLogbookQuery(["connection"], canCheckPin, { readOnce: true });
  const [preceptorId, setPreceptorId] = useState(preselectedId);
  const [decided, setDecided] = useState({});
  const [strokes, setStrokes] = useState([]);
  const [{ pin, repeat }, setPins] = usePins();
  const [problems, setProblems] = useState({});

  const preceptor = preceptors.find(({ id }) => id === preceptorId) ?? null;
  const verdicts = records.map((record) => ({
    record,
    ...(decided[record.id] ?? openingVerdict(record, preceptorId)),
  }));
  // With nobody to check it, one slip would undo many items after the preceptor has gone.
  const needsRepeat = (connected) => records.length > 1 && !connected;

  const settle = useCallback((field) => {
    setProblems(({ [field]: _settled, ...others }) => others);
  }, []);

  function report(found) {
    setProblems(found);
    onProblem(Object.keys(found)[0]);
  }

  async function showSetback({ code, message }) {
    await query.refetch();
    report({ [code === "wrong_pin" ? "pin" : "records"]: message });
  }

  const signing = useLogbookAction(async (phone) => {
    const sitting = { preceptor, pin, strokes, verdicts };
    const found = sittingProblems(sitting, phone.clock.now());
    if (Object.keys(found).length > 0) return report(found);

    let connected = connection.data;
    // The signal may have gone since the screen opened.
    if (records.length > 1 && repeat !== pin && connected !== false)
      connected = (await connection.refetch()).data;
    if (needsRepeat(connected) && repeat !== pin) return report({ repeat: "Type your PIN once more." });

    try {
      await signSitting(phone, sitting);
    } catch (error) {
      if (!["changed", "not_found", "in_conflict"].includes(error.code)) throw error;
      return showSetback(error);
    }
    const ids = records.map(({ id }) => id);
    const outcome = await checkSitting(phone, ids, { connected }).finally(() => setPins(NO_PIN));
    if (outcome.setback) return showSetback(outcome.setback);
    tick();
    return onSigned({ outcome, preceptor, verdicts });
  });

  return {
    preceptors,
    preceptor,
    verdicts,
    strokes,
    pin,
    repeat,
    problems,
    signing,
    asksTwice: pin.length === PIN_LENGTH && needsRepeat(connection.data),
    begun: strokes.length > 0 || Object.keys(decided).length > 0,

    decide: useCallback(
      (id, verdict) => {
        setDecided((all) => ({ ...all, [id]: verdict }));
        settle(`verdict.${id}`);
      },
      [settle],
    ),
    choosePreceptor(id) {
      // Whoever takes over must not sign with the first one's signature or PIN.
      if (preceptorId && id !== preceptorId) {
        setStrokes([]);
        setPins(NO_PIN);
        ["pin", "repeat"].forEach(settle);
      }
      setPreceptorId(id);
      settle("preceptor");
    },
    typePin(digits) {
      setPins({ pin: digits, repeat: "" });
      ["pin", "repeat"].forEach(settle);
    },
    typeRepeat(digits) {
      const mistyped = digits.length === PIN_LENGTH && digits !== pin;
      setPins(mistyped ? NO_PIN : { pin, repeat: digits });
      settle("repeat");
      if (mistyped) setProblems((others) => ({ ...others, pin: DIFFERENT_PINS }));
    },
    addStroke: useCallback(
      (stroke) => {
        setStrokes((earlier) => [...earlier, stroke]);
        settle("signature");
      },
      [settle],
    ),
    clearStrokes: () => setStrokes([]),
  };
}
