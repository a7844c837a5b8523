import {
  countOf,
  DATE_ORDERS,
  IMPORT_LIMITS,
  IMPORT_TOO_BIG_MESSAGE,
  RuleError,
} from "@practicum-logbook/domain";
import { useMutation } from "@tanstack/react-query";
import { FileUp } from "lucide-react";
import { Button, Card, ErrorNotice, Notice, Revealed, Select } from "@/components/ui";
import { useApiChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { BadRows, Changes, summaryOf } from "./ImportTables";

const upload = ({ kind, bytes, dateOrder, keepCohorts }, dryRun) =>
  call("post", `/staff/imports/${kind}`, {
    data: bytes,
    params: { dryRun, keepCohorts, dateOrder: dateOrder || undefined },
    headers: { "Content-Type": "text/csv" },
  });

// The bytes are kept, so that what is imported is what was previewed even if the file is saved again.
async function previewOf({ kind, file, dateOrder }) {
  if (file.size > IMPORT_LIMITS.bytes) throw new RuleError("too_big", IMPORT_TOO_BIG_MESSAGE);
  const request = { kind, bytes: await file.arrayBuffer(), dateOrder };
  return { request, plan: await upload(request, true) };
}

/** Takes a file, shows what it would change or what is wrong with it, and imports it. */
export function ImportForm({ kind, nextKind }) {
  const preview = useMutation({ mutationFn: previewOf });
  const apply = useApiChange((request) => upload(request, false), preview.reset);
  const { file, dateOrder = "" } = preview.variables ?? {};
  const error = apply.error ?? preview.error;
  const check = (input) => {
    apply.reset();
    preview.mutate({ kind, ...input });
  };
  return (
    <>
      <FileChooser onChoose={(chosen) => check({ file: chosen })}>
        {file && (preview.isPending ? `Checking ${file.name}…` : file.name)}
      </FileChooser>
      {(dateOrder || error?.details?.ambiguousDates) && (
        <Select
          label="How are the dates in this file written?"
          blank="Choose one"
          options={DATE_ORDERS}
          value={dateOrder}
          onChange={(order) => check({ file, dateOrder: order })}
        />
      )}
      {error && (
        <Revealed>
          {error.details?.rows ? <BadRows rows={error.details.rows} /> : <ErrorNotice error={error} />}
        </Revealed>
      )}
      {preview.data && (
        <Revealed>
          <Preview
            plan={preview.data.plan}
            busy={apply.isPending}
            onApply={(choices) => apply.mutate({ ...preview.data.request, ...choices })}
          />
        </Revealed>
      )}
      {apply.data && <Imported plan={apply.data} nextKind={nextKind} />}
    </>
  );
}

function FileChooser({ onChoose, children }) {
  const choose = ({ target }) => {
    if (target.files[0]) onChoose(target.files[0]);
    // Or choosing the same file again, once mended, would do nothing.
    target.value = "";
  };
  return (
    <label className="relative flex flex-col items-center gap-1 rounded-card border-2 border-dashed border-primary-line bg-white p-6 text-center outline-offset-2 outline-primary hover:bg-primary-tint has-focus-visible:outline-2">
      <FileUp className="size-7 text-primary" aria-hidden />
      <span className="font-semibold text-primary-ink">Choose a CSV file, or drop it here</span>
      <span className="text-sm wrap-anywhere text-label">{children}</span>
      <input
        type="file"
        accept=".csv,.tsv,.txt,text/csv"
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onChange={choose}
      />
    </label>
  );
}

function Preview({ plan, busy, onApply }) {
  if (plan.changes.length === 0)
    return <Notice>The program already matches this file. There is nothing to import.</Notice>;
  return (
    <>
      {plan.retired > 0 && (
        <Notice tone="warning">
          This file retires {countOf(plan.retired, "row")}, which will no longer be offered or counted.
          Records that name {plan.retired === 1 ? "it" : "them"} are kept.
        </Notice>
      )}
      {plan.losing?.students > 0 && (
        <Losses {...plan.losing} busy={busy} onKeep={() => onApply({ keepCohorts: true })} />
      )}
      <Card
        flush
        title="What will change"
        hint={summaryOf(plan)}
        action={
          <Button busy={busy} onClick={() => onApply({})}>
            Import
          </Button>
        }
      >
        <Changes changes={plan.changes} />
      </Card>
    </>
  );
}

function Losses({ students, cohorts, busy, onKeep }) {
  const action = (
    <Button variant="secondary" busy={busy} onClick={onKeep}>
      Import for the others only
    </Button>
  );
  return (
    <Notice tone="warning" action={action}>
      {countOf(students, "student")} would lose something that they had completed. You can keep{" "}
      {cohorts.map(({ name }) => name).join(", ")} on today's version.
    </Notice>
  );
}

function Imported({ plan, nextKind }) {
  const [to, words] = nextKind
    ? [`/imports?kind=${nextKind}`, `Next: ${nextKind}`]
    : ["/class", "See the class"];
  return (
    <Notice
      tone="success"
      action={
        <Button variant="secondary" to={to}>
          {words}
        </Button>
      }
    >
      Imported: {summaryOf(plan)}.
    </Notice>
  );
}
