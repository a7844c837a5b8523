import { assertNoProblems, describePlacement, SITE_TYPES } from "@practicum-logbook/domain";
import { useState } from "react";
import {
  Checkbox,
  DateRange,
  Field,
  FieldDialog,
  FormDialog,
  Notice,
  Select,
  TickList,
} from "@/components/ui";
import { useApiChange, useApiQuery, useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { showToast } from "@/store/toast.store";
import { rangeProblems } from "@/utils/dates";
import { optionsOf } from "@/utils/format";
import { withoutBlanks } from "@/utils/withoutBlanks";

const BLANK = {
  siteName: "",
  siteType: "hospital",
  startDate: "",
  endDate: "",
  preceptors: [],
  tags: [],
  simulated: false,
};

function formOf({ siteName, siteType, startDate, endDate, preceptors, tags, simulated }) {
  return {
    siteName,
    siteType,
    startDate,
    endDate,
    preceptorIds: preceptors.map(({ id }) => id),
    tags,
    simulated,
  };
}

function dateProblems({ startDate, endDate }) {
  const { from, to } = rangeProblems({ from: startDate, to: endDate });
  const problems = {
    from: startDate ? from : "Enter the first day.",
    to: endDate ? to : "Enter the last day.",
  };
  return withoutBlanks(problems);
}

// A change with warnings is saved only once they have been seen.
async function save({ student, placement, data, isWarned }) {
  assertNoProblems("invalid", dateProblems(data));
  if (!placement) return call("post", "/staff/placements", { data: { ...data, studentId: student.id } });
  const send = (params) => call("patch", `/staff/placements/${placement.id}`, { data, params });
  const { warnings = [] } = isWarned ? {} : await send({ dryRun: true });
  return warnings.length > 0 ? { unsaved: warnings } : send();
}

/** Adds a placement for a student, or changes `placement`. */
export function PlacementDialog({ student, placement, onClose }) {
  const [data, setData] = useState(formOf(placement ?? BLANK));
  const [warnings, setWarnings] = useState([]);
  const saving = useApiChange(
    () => save({ student, placement, data, isWarned: warnings.length > 0 }),
    ({ unsaved }) => {
      if (unsaved) return setWarnings(unsaved);
      showToast("Placement saved.");
      return onClose();
    },
  );
  function change(fields) {
    setWarnings([]);
    setData({ ...data, ...fields });
  }
  const bind = (field) => ({ value: data[field], onChange: (value) => change({ [field]: value }) });
  const staff = useApiQuery("/staff/people").data?.people.filter(({ role }) => role !== "student") ?? [];
  return (
    <FormDialog
      title={`${placement ? "Edit the" : "Add a"} placement of ${student.name}`}
      action={warnings.length > 0 ? "Save anyway" : "Save"}
      fields={["siteName", "from", "to"]}
      mutation={saving}
      onClose={onClose}
    >
      <Field label="Site" error={saving.error?.fields?.siteName} {...bind("siteName")} />
      <Select label="Type of site" options={SITE_TYPES} {...bind("siteType")} />
      <div className="grid grid-cols-2 gap-3">
        <DateRange
          range={{ from: data.startDate, to: data.endDate }}
          errors={saving.error ? dateProblems(data) : {}}
          onChange={({ from = data.startDate, to = data.endDate }) =>
            change({ startDate: from, endDate: to })
          }
        />
      </div>
      <TickList label="Preceptors" options={optionsOf(staff)} {...bind("preceptorIds")} />
      <Tags version={student.skillListVersion} {...bind("tags")} />
      <Checkbox checked={data.simulated} onChange={(simulated) => change({ simulated })}>
        All work here is simulated
      </Checkbox>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
    </FormDialog>
  );
}

function Tags({ version, ...rest }) {
  const lists = useApiQuery(`/staff/skill-lists/${version}`, {}, { enabled: version > 0 }).data?.lists ?? [];
  const choices = lists
    .filter(({ on }) => on === "placement")
    .map(({ code, list, label }) => [code, `${list}: ${label}`]);
  return choices.length > 0 && <TickList label="Tags" options={Object.fromEntries(choices)} {...rest} />;
}

/** Merges `placement` into another of the student's. */
export function MergeDialog({ student, placement, onClose }) {
  const others = student.placements.filter(({ id }) => id !== placement.id);
  const [intoId, setIntoId] = useState(
    (others.find(({ siteName }) => siteName === placement.siteName) ?? others[0]).id,
  );
  const url = `/staff/placements/${placement.id}/merge`;
  const merge = useDialogChange(() => call("post", url, { data: { intoId } }), "Placements merged.", onClose);
  return (
    <FieldDialog
      title={`Merge ${describePlacement(placement)}`}
      action="Merge"
      variant="danger"
      mutation={merge}
      onClose={onClose}
      control={Select}
      field={{
        name: "intoId",
        label: "Into",
        options: Object.fromEntries(others.map((other) => [other.id, describePlacement(other)])),
        value: intoId,
        onChange: setIntoId,
      }}
    >
      <p>
        The one that you choose keeps its name, type and tags, and gains the dates, preceptors and work of
        this one. That work is then counted by its type and tags. Every signature stays good. This can't be
        undone.
      </p>
    </FieldDialog>
  );
}
