import { countOf, formatDate, stampAt, toStamp, writtenDate } from "@practicum-logbook/domain";
import { useState } from "react";
import { CohortSelect } from "@/components/class/CohortSelect";
import { LabGrid, tickOf } from "@/components/lab/LabGrid";
import { Page } from "@/components/layout/Page";
import {
  Button,
  Card,
  DateField,
  Field,
  FormDialog,
  Loaded,
  Notice,
  TickList,
  useOpenDialog,
} from "@/components/ui";
import { useApiQuery, useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { useUser } from "@/store/session.store";
import { rangeProblems } from "@/utils/dates";
import { optionsOf } from "@/utils/format";

const today = () => writtenDate(toStamp(Date.now()));

/** An instructor's record of who did what in a lab, signed once. */
export function LabSheetPage() {
  const program = useApiQuery("/staff/program");
  const [cohortId, setCohortId] = useState("");
  return (
    <Page
      title="Lab sheet"
      lead="Tick who performed each skill, and sign once. Each tick is a verified, simulated entry."
    >
      <CohortSelect className="max-w-xs" blank="Choose one" value={cohortId} onChange={setCohortId} />
      <Loaded query={program}>
        {({ cohorts, skillLists }) => {
          const cohort = cohorts.find(({ id }) => id === cohortId);
          const version = cohort?.skillListVersion ?? skillLists[0]?.version;
          return cohort && version && <Sheet key={cohortId} cohortId={cohortId} version={version} />;
        }}
      </Loaded>
    </Page>
  );
}

function Sheet({ cohortId, version }) {
  const open = useOpenDialog();
  const curriculum = useApiQuery(`/staff/skill-lists/${version}`);
  const roster = useApiQuery("/staff/progress", { cohortId });
  const [date, setDate] = useState(today);
  const [skillIds, setSkillIds] = useState([]);
  const [ticks, setTicks] = useState([]);
  const titles = Object.fromEntries(
    (curriculum.data?.skills ?? []).map(({ id, code, title }) => [id, `${code} ${title}`]),
  );
  const liveOnly = (curriculum.data?.skills ?? [])
    .filter(({ id, simulated }) => simulated === "no" && skillIds.includes(id))
    .map(({ title }) => title);
  const students = (roster.data?.students ?? [])
    .map(({ id }) => ({ id, skillIds: skillIds.filter((skillId) => ticks.includes(tickOf(id, skillId))) }))
    .filter((student) => student.skillIds.length > 0);
  const dateError = date ? rangeProblems({ from: date }).from : "Enter the lab's date.";
  const sign = () => open(SignDialog, { date, students, onSigned: () => setTicks([]) });
  return (
    <>
      <Card>
        <DateField label="Date" className="max-w-xs" value={date} error={dateError} onChange={setDate} />
        <Loaded query={curriculum}>
          {() => <TickList label="Skills" options={titles} value={skillIds} onChange={setSkillIds} />}
        </Loaded>
      </Card>
      {liveOnly.length > 0 && (
        <Notice tone="warning">
          A lab won't add to the count of a skill that takes live work only: {liveOnly.join("; ")}. It still
          goes in the logbook, and towards any requirement that takes simulated work. A coordinator can change
          that in the skills' simulated column.
        </Notice>
      )}
      {skillIds.length > 0 && (
        <Loaded query={roster}>
          {(data) => (
            <LabGrid
              students={optionsOf(data.students)}
              skills={Object.fromEntries(skillIds.map((id) => [id, titles[id]]))}
              ticks={ticks}
              onChange={setTicks}
            />
          )}
        </Loaded>
      )}
      <Button disabled={students.length === 0 || Boolean(dateError)} onClick={sign}>
        Sign for {countOf(students.length, "student")}
      </Button>
    </>
  );
}

function SignDialog({ date, students, onSigned, onClose }) {
  const [narrative, setNarrative] = useState("");
  const [again, setAgain] = useState(false);
  // Fixed when the dialog opens, so that a retry is the same request.
  const [occurredAt] = useState(() => (date === today() ? toStamp(Date.now()) : stampAt(date, "12:00")));
  const entries = countOf(students.flatMap(({ skillIds }) => skillIds).length, "entry", "entries");
  const sign = useDialogChange(
    () =>
      call("post", "/staff/lab-sheets", { data: { occurredAt, narrative, students, again } }).catch(
        (error) => {
          if (error.details?.code === "already_logged") setAgain(true);
          throw error;
        },
      ),
    `${entries} verified.`,
    () => {
      onSigned();
      onClose();
    },
  );
  return (
    <FormDialog
      title={`Verify ${entries}?`}
      action={`Sign ${again ? "anyway " : ""}as ${useUser().name}`}
      fields={["narrative"]}
      mutation={sign}
      onClose={onClose}
    >
      <p>
        You saw {countOf(students.length, "student")} perform these in a lab on {formatDate(date)}. They count
        wherever simulated work does.
      </p>
      <Field
        label="A note on each entry (optional)"
        value={narrative}
        onChange={setNarrative}
        error={sign.error?.fields?.narrative}
      />
    </FormDialog>
  );
}
