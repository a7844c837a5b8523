import { keepPreviousData } from "@tanstack/react-query";
import { useId } from "react";
import { endForSignOff, getRunningShift } from "@/services/logbook/runningShift.service";
import {
  endShift,
  getAttendance,
  listShifts,
  openShiftForm,
  startShift,
} from "@/services/logbook/shift.service";
import { useLogbookAction, useLogbookPages, useLogbookQuery } from "./useLogbook";
import { useNow } from "./useNow";

/** The `openShift`, any shift `inTheWay`, and the `totals` of hours at each placement, as of this minute. */
export const useAttendance = () =>
  useLogbookQuery(["attendance", useNow()], getAttendance, {
    placeholderData: keepPreviousData,
  });

/** Shifts, newest first, a few pages at a time. */
export const useShifts = () => useLogbookPages(["shifts"], listShifts);

/** `run(placementId)` starts a shift now. */
export const useStartShift = () => useLogbookAction(startShift);

/** `run({ confirmedLong })` ends the open shift now. */
export const useEndShift = () => useLogbookAction(endShift);

/** The shift that runs this minute, with counts of its work; `null` if none does. */
export const useRunningShift = () =>
  useLogbookQuery(["runningShift", useNow()], getRunningShift, { placeholderData: keepPreviousData });

/** `run({ breakMinutes, confirmedLong })` ends and submits the open shift, and gives the ids to sign. */
export const useEndForSignOff = () => useLogbookAction(endForSignOff);

/** Opens the form of a shift once, or of a new one if there is no `id`. */
export const useOpenedShiftForm = (id) =>
  useLogbookQuery(["shiftForm", useId()], (phone) => openShiftForm(phone, id), { readOnce: true });
