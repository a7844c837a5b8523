import { formatCount } from "@practicum-logbook/domain";
import { Card, Select } from "@/components/ui";

const asOptions = (values) => Object.fromEntries(values.map((value) => [value, value]));

function summaryOf({ sheet, choices, rows, kept }) {
  const only = choices?.only;
  const keeping =
    only &&
    `Keeping ${kept ? `${formatCount(kept)} of ${formatCount(rows)}` : "the"} rows where ${only.heading} is ${only.value}.`;
  return ["How this file is read.", sheet && `Sheet: ${sheet}.`, keeping].filter(Boolean).join(" ");
}

/** How a file is being read, and the coordinator's way to read it otherwise. It opens by itself when `isNeeded`. */
export function ReadingChoices({ source, unknownValues = [], isNeeded, onChange }) {
  const { sheets, sheet, headings, columns, values, choices = {} } = source;
  const choose = (more) => onChange({ sheet: sheet ?? undefined, ...choices, ...more });
  return (
    <Card flush>
      <details open={isNeeded || unknownValues.length > 0 || undefined}>
        <summary className="min-h-11 cursor-pointer px-4 py-3 font-semibold sm:px-5">
          {summaryOf(source)}
        </summary>
        <div className="grid gap-3 px-4 pb-4 sm:grid-cols-2 sm:px-5">
          {sheets.length > 1 && (
            <Select
              label="Sheet"
              blank={!sheet && "Choose one"}
              options={asOptions(sheets)}
              value={sheet ?? ""}
              onChange={(name) => onChange({ sheet: name })}
            />
          )}
          <Meanings
            unknown={unknownValues}
            known={choices.values}
            onChange={(meant) => choose({ values: meant })}
          />
          {Object.entries(columns ?? {}).map(([column, heading]) => (
            <Select
              key={column}
              label={`Column for ${column}`}
              blank="None"
              options={asOptions(headings)}
              value={heading ?? ""}
              onChange={(chosen) => choose({ columns: { ...choices.columns, [column]: chosen || null } })}
            />
          ))}
          {values && <RowFilter values={values} only={choices.only} onChange={(only) => choose({ only })} />}
        </div>
      </details>
    </Card>
  );
}

// A meaning that was given before stays in sight, so that a wrong one can be taken back.
function Meanings({ unknown, known = {}, onChange }) {
  const given = Object.entries(known).flatMap(([column, meanings]) =>
    Object.entries(meanings).map(([value, meant]) => ({ column, value, meant, options: [meant] })),
  );
  function mean(column, value, meant) {
    const { [value]: _before, ...others } = known[column] ?? {};
    onChange({ ...known, [column]: { ...others, ...(meant && { [value]: meant }) } });
  }
  return [...unknown, ...given].map(({ column, value, meant = "", options }) => (
    <Select
      key={`${column} ${value}`}
      label={`What ${column} is "${value}"?`}
      blank="Not decided"
      options={asOptions(options)}
      value={meant}
      onChange={(chosen) => mean(column, value, chosen)}
    />
  ));
}

function RowFilter({ values, only, onChange }) {
  const filters = Object.entries(values).flatMap(([heading, some]) =>
    some.map((value) => ({ heading, value })),
  );
  const options = Object.fromEntries(
    [...filters, ...(only ? [only] : [])].map((filter) => [
      JSON.stringify(filter),
      `${filter.heading} is ${filter.value}`,
    ]),
  );
  return (
    <Select
      label="Rows to keep"
      blank="All rows"
      options={options}
      value={only ? JSON.stringify(only) : ""}
      onChange={(chosen) => onChange(chosen ? JSON.parse(chosen) : null)}
    />
  );
}
