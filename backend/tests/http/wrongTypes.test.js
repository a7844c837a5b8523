import { packItems, parseOrRefuse, pushItemSchemaFor } from "@practicum-logbook/domain";
import { beforeAll, expect, test, vi } from "vitest";
import { mailItems } from "../../testing/byMail.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { routesOf } from "../../testing/routes.js";
import { changeOf, deletionOf, entryOf, outcomes, push, shiftOf, signed } from "../../testing/work.js";
import { fieldsOf, withValue, wrongValuesFor } from "../../testing/wrongTypes.js";

// Routes are read from the app, and their fields from the schemas that they are seen to parse with. So a new
// route or field is tried without being listed here.

vi.mock("@practicum-logbook/domain", async (original) => {
  const domain = await original();
  return { ...domain, parseOrRefuse: vi.fn(domain.parseOrRefuse) };
});

const server = useServer({ environment: { CALLS_PER_ACCOUNT: 1_000_000 } });

/** For each name in a path, a value that gets as far as the route's schemas. */
const PARAMETERS = { id: "a".repeat(64), version: "1", name: "entries", kind: "skills" };

/** Bodies that lead a route to a schema that an empty one doesn't reach. */
const BODIES = { "POST /sync/push": [{ items: [] }, { packed: packItems([]) }] };

/** Fields that their schema lets through untyped, because they are made into items and parsed one by one. */
const PARSED_LATER = /^POST \/sync\/push (items\.0|packed\.\w+\.(layouts|rows|columns))$/;

function addressOf(route, query, parameters = PARAMETERS) {
  const path = route.replace(
    /:(\w+)/g,
    (_, name) => parameters[name] ?? expect.fail(`Add ${name} to PARAMETERS.`),
  );
  return `${path}?${query}`;
}

/** Calls a route once, with a mark in its body and query, and sees which schemas are given each. */
async function schemasOf(caller, route, body) {
  parseOrRefuse.mockClear();
  await caller.call(addressOf(route, "inQuery=1"), body && { ...body, inBody: 1 });
  const given = (mark) =>
    parseOrRefuse.mock.calls.filter(([, value]) => value?.[mark]).map(([schema]) => schema);
  return { bodyFields: given("inBody").flatMap(fieldsOf), queryFields: given("inQuery").flatMap(fieldsOf) };
}

const calls = [];
beforeAll(async () => {
  for (const route of routesOf(server).filter((found) => !found.includes("*"))) {
    const { student, coordinator } = await aClass(server, 1);
    const isForStaff = (await student.call(addressOf(route, ""))).status === 403;
    const caller = isForStaff ? coordinator : student;
    for (const body of BODIES[route] ?? [route.startsWith("GET") ? undefined : {}]) {
      calls.push({ route, caller, body, ...(await schemasOf(caller, route, body)) });
    }
  }
}, 180_000);

const bodyFields = () =>
  calls.flatMap((call) =>
    call.bodyFields.map((field) => ({ ...call, ...field, name: `${call.route} ${field.path.join(".")}` })),
  );

test("the fields are found, down to the deepest, and each has a type", () => {
  expect(bodyFields().map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      "POST /auth/passkey/register passkey.response.attestationObject",
      "POST /auth/verify passkey.response.signature",
      "POST /staff/sign-offs items.0.revision",
    ]),
  );
  const untyped = bodyFields().filter(({ types, name }) => !types && !PARSED_LATER.test(name));
  expect(untyped.map(({ name }) => name)).toEqual([]);
});

test("a body's field of the wrong type is refused by name", async () => {
  for (const { route, caller, body, name, ...field } of bodyFields()) {
    for (const value of wrongValuesFor(field)) {
      const { status, error } = await caller.call(addressOf(route, ""), withValue(body, field.path, value));

      const sent = `${name} = ${JSON.stringify(value)}`;
      const blamed = Object.keys(error?.fields ?? {}).filter((at) => field.path.join(".").startsWith(at));
      // `null` can mean that a field is left out, and so choose another schema.
      if (field.types && value !== null) expect([status, blamed.length > 0], sent).toEqual([400, true]);
      else expect(status, sent).toBeLessThan(500);
    }
  }
}, 180_000);

test("a list in place of a query's value is refused by name, and no text in a query or path is a fault", async () => {
  const texts = wrongValuesFor({ types: null }).map((value) => encodeURIComponent(JSON.stringify(value)));
  for (const { route, caller, body, queryFields } of calls) {
    const names = queryFields.map(({ path }) => path[0]);
    for (const name of names) {
      const { status, error } = await caller.call(addressOf(route, `${name}=1&${name}=2`), body);
      expect([status, Object.keys(error?.fields ?? {})], `${route} ${name}`).toEqual([
        400,
        expect.arrayContaining([name]),
      ]);
    }
    for (const text of ["%00", ...texts]) {
      const inPath = Object.fromEntries(Object.keys(PARAMETERS).map((name) => [name, text]));
      const addresses = [
        addressOf(route, "", inPath),
        ...names.map((name) => addressOf(route, `${name}=${text}`)),
      ];
      for (const address of addresses)
        expect((await caller.call(address, body)).status, address).toBeLessThan(500);
    }
  }
}, 180_000);

test("a push's item with a field of the wrong type is refused alone", async () => {
  const { student, preceptor } = await aClass(server, 1);
  const entry = entryOf(student);
  const items = [
    changeOf(entry),
    changeOf(shiftOf(student, 9, 1)),
    await signed(student, preceptor, entry),
    ...(await mailItems(student, preceptor, [entry])),
    changeOf(entry, 0, { recordType: "message", record: { id: "a", readAt: entry.occurredAt } }),
    deletionOf(entry, 1),
    { ...deletionOf(entry, 1), action: "withdraw" },
    { ...deletionOf(entry, 1), action: "restore", record: { id: entry.id, seal: "a" } },
  ];

  const schemas = items.map(pushItemSchemaFor).flatMap((schema) => schema.options ?? schema);
  for (const schema of new Set(schemas)) {
    const item =
      items.find((example) => schema.safeParse(example).success) ??
      expect.fail(`Add an example of a ${schema.shape.recordType.value}.`);
    for (const field of fieldsOf(schema)) {
      const wrong = wrongValuesFor(field).map((value) => withValue(item, field.path, value));
      const results = [];
      // One at a time, since a refused item holds back later ones about its record.
      for (const one of wrong) results.push(...(await push(student, one)));

      expect(new Set(outcomes(results)), `${item.recordType} ${field.path.join(".")}`).toEqual(
        new Set(["invalid"]),
      );
    }
  }
}, 180_000);
