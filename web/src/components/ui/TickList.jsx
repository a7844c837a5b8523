import { foldText } from "@practicum-logbook/domain";
import { useState } from "react";
import { Checkbox, Field } from "./Field";

const FEW = 8;

/** Any number of choices among `options`, a map from value to words. A long list can be searched. */
export function TickList({ label, options, value, onChange }) {
  const [search, setSearch] = useState("");
  const all = Object.entries(options);
  const shown = all.filter(
    ([option, words]) => value.includes(option) || foldText(words).includes(foldText(search)),
  );
  const tick = (option, isOn) =>
    onChange(isOn ? [...value, option] : value.filter((other) => other !== option));
  return (
    <fieldset className="min-w-0">
      <legend className="mb-1 text-sm font-semibold text-label">{label}</legend>
      {all.length > FEW && (
        <Field
          label={`Find among ${label.toLowerCase()}`}
          type="search"
          value={search}
          onChange={setSearch}
        />
      )}
      {/* The height cuts a row in half, which shows that the list scrolls. */}
      <div className="max-h-61 overflow-y-auto px-1">
        {shown.map(([option, words]) => (
          <Checkbox key={option} checked={value.includes(option)} onChange={(isOn) => tick(option, isOn)}>
            {words}
          </Checkbox>
        ))}
      </div>
    </fieldset>
  );
}
