import { ENTRY_TYPES } from "@practicum-logbook/domain";
import { DateRange, Loaded, Select } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { optionsOf } from "@/utils/format";

const TYPES = { ...ENTRY_TYPES, shift: "Attendance" };
const typeOptions = (types) =>
  Object.fromEntries(Object.entries(TYPES).filter(([type]) => types.includes(type)));

/** Narrows Review. The choices are those of all that waits, loaded or not. */
export function ReviewFilters({ filters, isFiltered, onChange }) {
  const choices = useApiQuery("/staff/review/choices");
  const bind = (name, options) => {
    const value = filters[name];
    // Deciding the last item of a choice takes it off the list, though it still filters.
    const isGone = value && !Object.hasOwn(options, value);
    return {
      value,
      options: isGone ? { [value]: "One with nothing waiting", ...options } : options,
      onChange: (chosen) => onChange({ [name]: chosen }),
    };
  };
  return (
    <Loaded query={choices}>
      {({ students, types, siteNames, skills }) =>
        (isFiltered || students.length > 0) && (
          <div className="grid grid-cols-2 gap-3 sm:grid-cols-3">
            <Select label="Student" blank="All students" {...bind("studentId", optionsOf(students))} />
            <Select label="Type" blank="All types" {...bind("type", typeOptions([...types, filters.type]))} />
            <Select
              label="Placement"
              blank="All sites"
              {...bind("siteName", Object.fromEntries(siteNames.map((site) => [site, site])))}
            />
            {(skills.length > 0 || filters.skillId) && (
              <Select
                label="Skill"
                blank="All skills"
                {...bind(
                  "skillId",
                  Object.fromEntries(skills.map(({ id, code, title }) => [id, `${code} ${title}`])),
                )}
              />
            )}
            <DateRange range={filters} onChange={onChange} />
          </div>
        )
      }
    </Loaded>
  );
}
