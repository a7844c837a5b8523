import { searchPeople, STAFF_ROLES } from "@practicum-logbook/domain";
import { Users } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { BouncedMail } from "@/components/people/BouncedMail";
import { EmptyCohorts } from "@/components/people/EmptyCohorts";
import { DeletePersonDialog, PersonDialog, SiteDialog } from "@/components/people/PersonDialog";
import { AddressDialog, SwitchDialog } from "@/components/people/PersonDialogs";
import { Badge, Button, Card, EmptyState, Field, Loaded, Tabs } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { useUser } from "@/store/session.store";

const needsPin = ({ role, active, hasPin }) =>
  active && !hasPin && ["preceptor", "instructor"].includes(role);

const hasBounced = ({ active, bounce }) => active && Boolean(bounce);

const GROUPS = {
  staff: { words: "Staff", holds: ({ role }) => role !== "student" },
  students: { words: "Students", holds: ({ role }) => role === "student" },
  noPin: { words: "No PIN", holds: needsPin },
  bounced: { words: "Mail bounced", holds: hasBounced },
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
    <Page
      title="People"
      lead="Everyone who has a login. To add many at once, import them."
      action={<Button onClick={() => setDialog({ Component: PersonDialog })}>Add a person</Button>}
    >
      <EmptyCohorts />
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
      {dialog && (
        <dialog.Component
          person={dialog.person}
          role={group === "students" ? "student" : "preceptor"}
          onClose={() => setDialog(null)}
        />
      )}
    </Page>
  );
}

function PeopleList({ people, onOpen }) {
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
            {hasBounced(person) && <BouncedMail person={person} />}
            <PersonActions person={person} onOpen={onOpen} />
          </li>
        ))}
      </ul>
    </Card>
  );
}

function PersonActions({ person, onOpen }) {
  const { id, name, role, active } = person;
  // A slip with one's own login would lock one out.
  const isOther = id !== useUser().id;
  const toggle = `Switch ${active ? "off" : "on"}`;
  const actions = [
    ["Edit", `Edit ${name}`, PersonDialog],
    role !== "student" && ["Add to a site", `Add to a site: ${name}`, SiteDialog],
    isOther && ["Correct address", `Correct address of ${name}`, AddressDialog],
    isOther && [toggle, `${toggle} ${name}`, SwitchDialog],
    isOther && ["Delete", `Delete ${name}`, DeletePersonDialog],
  ];
  return (
    <div className="-mx-2 flex basis-full flex-wrap text-sm">
      {actions.filter(Boolean).map(([words, label, Component]) => (
        <Button
          key={words}
          variant="quiet"
          className="px-2!"
          aria-label={label}
          onClick={() => onOpen({ Component, person })}
        >
          {words}
        </Button>
      ))}
    </div>
  );
}
