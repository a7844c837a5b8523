import { searchPeople, STAFF_ROLES } from "@practicum-logbook/domain";
import { Users } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { AddressDialog, SwitchDialog } from "@/components/people/PersonDialogs";
import { Badge, Button, Card, EmptyState, Field, Loaded, Tabs } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { useUser } from "@/store/session.store";

const needsPin = ({ role, active, hasPin }) =>
  active && !hasPin && ["preceptor", "instructor"].includes(role);

const GROUPS = {
  staff: { words: "Staff", holds: ({ role }) => role !== "student" },
  students: { words: "Students", holds: ({ role }) => role === "student" },
  noPin: { words: "No PIN", holds: needsPin },
  off: { words: "Switched off", holds: ({ active }) => !active },
};

/** Everyone who has a login. */
export function PeoplePage() {
  const query = useApiQuery("/staff/people");
  const [filters, setFilters] = useFilters(["group", "search"]);
  const [dialog, setDialog] = useState(null);
  const group = Object.hasOwn(GROUPS, filters.group) ? filters.group : "staff";
  const counted = (people) =>
    Object.entries(GROUPS).map(([name, { words, holds }]) => [
      name,
      `${words} (${people.filter(holds).length})`,
    ]);
  return (
    <Page title="People" lead="To add people, or to change a name, role or cohort, import them again.">
      <Loaded query={query}>
        {({ people }) => (
          <>
            <Tabs
              label="Who to show"
              options={Object.fromEntries(counted(people))}
              value={group}
              onChange={(value) => setFilters({ group: value })}
            />
            <Field
              label="Find a person"
              type="search"
              defaultValue={filters.search}
              onChange={(search) => setFilters({ search })}
            />
            <PeopleList
              people={searchPeople(people.filter(GROUPS[group].holds), filters.search)}
              onOpen={setDialog}
            />
          </>
        )}
      </Loaded>
      {dialog && <dialog.Component person={dialog.person} onClose={() => setDialog(null)} />}
    </Page>
  );
}

function PeopleList({ people, onOpen }) {
  const user = useUser();
  if (people.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Nobody here"
        action={
          <Button to="/imports?kind=students" variant="secondary">
            Import people
          </Button>
        }
      >
        Try another group or another spelling, or import more people.
      </EmptyState>
    );
  }
  return (
    <Card flush>
      <ul className="divide-y divide-line">
        {people.map((person) => (
          <li key={person.id} className="flex flex-wrap items-center gap-x-3 px-4 py-3 sm:px-5">
            <div className="min-w-0 flex-1 basis-64">
              <p className="flex flex-wrap items-center gap-2 font-semibold">
                {person.name}
                {needsPin(person) && <Badge tone="warning">No PIN</Badge>}
                {!person.active && <Badge tone="danger">Switched off</Badge>}
              </p>
              <p className="text-sm wrap-anywhere text-muted">
                {STAFF_ROLES[person.role] ?? person.cohortName} · {person.email}
              </p>
            </div>
            {/* A slip with one's own login would lock one out. */}
            <div className="-mx-4 flex text-sm" hidden={person.id === user.id}>
              <Button
                variant="quiet"
                aria-label={`Correct address of ${person.name}`}
                onClick={() => onOpen({ Component: AddressDialog, person })}
              >
                Correct address
              </Button>
              <Button
                variant="quiet"
                aria-label={`Switch ${person.active ? "off" : "on"} ${person.name}`}
                onClick={() => onOpen({ Component: SwitchDialog, person })}
              >
                Switch {person.active ? "off" : "on"}
              </Button>
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
