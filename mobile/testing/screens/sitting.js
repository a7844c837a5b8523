import { SIGNATURE_STROKES } from "@practicum-logbook/domain/testing";
import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { preceptorOf } from "../../../e2e/support/signing.js";
import { systemEvents } from "./hardware.js";
import { launchSignedIn, newProgram, setNetwork, tap, visit } from "./index.js";

/** Signs on the pad. */
export const drawSignature = () =>
  act(async () => fireGestureHandler(getByGestureTestId("signature"), SIGNATURE_STROKES[0]));

/** Submits some entries and hands the phone to the first preceptor, who has tapped their name. */
export async function openSitting(entryFields, network = "online") {
  const program = await newProgram();
  const student = await program.as(program.student);
  const entries = await student.saveEntries(entryFields);
  await launchSignedIn(program);
  await setNetwork(network);
  await visit("/student/sign-off");
  await tap(/Hand over/);
  if (entries.length > 1) await tap(`Approve ${entries.length}`);
  const preceptor = await preceptorOf(program);
  await tap(preceptor.name);
  return { program, student, entries, preceptor };
}

/** Android's back swipe or button: the latest listener goes first, until one says that it has dealt with it. */
export const swipeBack = () =>
  act(async () => void systemEvents.listeners("back").findLast((listener) => listener()));
