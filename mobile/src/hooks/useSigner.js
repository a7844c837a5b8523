import { PIN_LENGTH } from "@practicum-logbook/domain";
import { useCallback, useEffect, useState } from "react";
import { onForegroundChange } from "@/device/appState";
import { openSitting } from "@/services/signOff/signOff.service";
import { useLogbookQuery } from "./useLogbook";

/** The id of a signer who types their name and address. */
export const SOMEONE_ELSE = "someone else";

const NO_PIN = { pin: "", repeat: "" };
const NOBODY = { name: "", email: "" };
const DIFFERENT_PINS = "The two PINs were different. Type your PIN again.";

// Unlike the records, the people follow each sync, which may bring a lock or a first PIN.
function usePeople(sitting) {
  const firstId = sitting.records[0].id;
  const { data } = useLogbookQuery(["preceptors", firstId], (phone) => openSitting(phone, [firstId]));
  return { preceptors: (data?.placement ? data : sitting).preceptors, guests: sitting.guests };
}

// The digits live in this state and nowhere else, so they go when the screen does.
function usePins() {
  const [pins, setPins] = useState(NO_PIN);
  useEffect(() => onForegroundChange(() => setPins(NO_PIN)), []);
  return [pins, setPins];
}

/**
 * Who is signing a sitting, with their PIN or address, and their signature.
 * @param {object} sitting as `openSitting` gives it
 * @param {{ settle: (...fields: string[]) => void, add: (problems: object) => void }} problems
 */
export function useSigner(sitting, { settle, add }) {
  const { preceptors, guests } = usePeople(sitting);
  const isAnyoneListed = preceptors.length + guests.length > 0;
  const [id, setId] = useState(isAnyoneListed ? sitting.preselectedId : SOMEONE_ELSE);
  const [typed, setTyped] = useState(NOBODY);
  const [forgotPin, setForgotPin] = useState(false);
  const [strokes, setStrokes] = useState([]);
  const [{ pin, repeat }, setPins] = usePins();

  const people = [...preceptors, ...guests, { ...typed, id: SOMEONE_ELSE, isGuest: true }];
  const person = people.find((candidate) => candidate.id === id) ?? null;
  const byMail = Boolean(person?.isGuest || (person?.email && (forgotPin || person.lockedUntil)));
  const clearPins = () => setPins(NO_PIN);

  return {
    ...{ id, preceptors, guests, person, byMail, pin, repeat, strokes, clearPins },
    choose(nextId) {
      if (nextId === id) return;
      // Whoever takes over must not sign with the first one's signature or PIN.
      if (id) {
        setStrokes([]);
        clearPins();
        settle("pin", "repeat");
      }
      setId(nextId);
      setForgotPin(false);
      settle("preceptor", "name", "email");
    },
    type(field, text) {
      setTyped((before) => ({ ...before, [field]: text }));
      settle(field);
    },
    setForgotPin(forgot) {
      setForgotPin(forgot);
      clearPins();
      settle("pin", "repeat", "email");
    },
    typePin(digits) {
      setPins({ pin: digits, repeat: "" });
      settle("pin", "repeat");
    },
    typeRepeat(digits) {
      const mistyped = digits.length === PIN_LENGTH && digits !== pin;
      setPins(mistyped ? NO_PIN : { pin, repeat: digits });
      settle("repeat");
      if (mistyped) add({ pin: DIFFERENT_PINS });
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
