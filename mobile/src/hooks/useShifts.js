import { useId } from "react";
import { endShift, getAttendance, listShifts, openShiftForm, startShift } from "@/services/shift.service";
import { useLogbookAction, useLogbookPages, useLogbookQuery } from "./useLogbook";

/** The `openShift`, and the `totals` of hours at each placement. */
export const useAttendance = () => useLogbookQuery(["attendance"], getAttendance);

/** Shifts, newest first, a few pages at a time. */
export const useShifts = () => useLogbookPages(["shifts"], listShifts);

/** `run()` starts a shift now. */
export const useStartShift = () => useLogbookAction(startShift);

/** `run({ confirmedLong })` ends the open shift now. */
export const useEndShift = () => useLogbookAction(endShift);

/** Opens the form of a shift once, or of a new one if there is no `id`. */
export const useOpenedShiftForm = (id) =>
  useLogbookQuery(["shiftForm", useId()], (phone) => openShiftForm(phone, id), { readOnce: true });
