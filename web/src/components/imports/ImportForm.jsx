import { DATE_ORDERS, IMPORT_LIMITS, IMPORT_TOO_BIG_MESSAGE, RuleError } from "@practicum-logbook/domain";
import { useMutation } from "@tanstack/react-query";
import { FileUp } from "lucide-react";
import { useState } from "react";
import { Button, ErrorNotice, Notice, Revealed, Select } from "@/components/ui";
import { useApiChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { ImportPreview } from "./ImportPreview";
import { BadRows, summaryOf } from "./ImportTables";
import { ReadingChoices } from "./ReadingChoices";

const upload = ({ kind, bytes, dateOrder, choices, keepCohorts }, dryRun) =>
  call("post", `/staff/imports/${kind}`, {
    data: bytes,
    params: { dryRun, keepCohorts, dateOrder: dateOrder || undefined, choices: JSON.stringify(choices) },
    headers: { "Content-Type": "application/octet-stream" },
  });

// The bytes are kept, so that what is imported is what was previewed even if the file is saved again.
async function previewOf({ file, ...options }) {
  if (file.size > IMPORT_LIMITS.bytes) throw new RuleError("too_big", IMPORT_TOO_BIG_MESSAGE);
  const request = { ...options, bytes: await file.arrayBuffer() };
  return { request, plan: await upload(request, true) };
}

/** Takes a file, shows what it would change or what is wrong with it, and imports it. */
export function ImportForm({ kind, nextKind }) {
  // Kept while a changed choice is being checked, so that the choices stay on screen.
  const [reading, setReading] = useState(null);
  const preview = useMutation({
    mutationFn: previewOf,
    onSettled: (data, error) =>
      setReading({ ...(data?.plan ?? error.details), isNeeded: error?.details?.code === "unreadable_file" }),
  });
  const apply = useApiChange((request) => upload(request, false), preview.reset);
  const { file, dateOrder = "", choices } = preview.variables ?? {};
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
          onChange={(order) => check({ file, choices, dateOrder: order })}
        />
      )}
      {file && reading?.source && (
        <ReadingChoices
          source={{ ...reading.source, choices: { ...reading.source.choices, ...choices } }}
          unknownValues={reading.unknownValues}
          isNeeded={reading.isNeeded || Boolean(choices)}
          onChange={(chosen) => check({ file, dateOrder, choices: chosen })}
        />
      )}
      {error && (
        <Revealed>
          {error.details?.rows ? <BadRows rows={error.details.rows} /> : <ErrorNotice error={error} />}
        </Revealed>
      )}
      {preview.data && (
        <Revealed>
          <ImportPreview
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
      <span className="font-semibold text-primary-ink">Choose an Excel or CSV file, or drop it here</span>
      <span className="text-sm wrap-anywhere text-label">{children}</span>
      <input
        type="file"
        accept=".xlsx,.csv,.tsv,.txt,text/csv"
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onChange={choose}
      />
    </label>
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
