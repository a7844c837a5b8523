import { expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { routesOf } from "../../testing/routes.js";

const server = useServer();

test("no route answers nonsense with a 500", async () => {
  const { student, coordinator } = await aClass(server);
  const fields = [
    "id",
    "email",
    "code",
    "deviceId",
    "items",
    "ids",
    "pin",
    "title",
    "entryId",
    "revision",
    "passkey",
  ];
  const parameters = ["after", "since", "head", "limit", "studentId", "cohortId", "type", "from", "revision"];
  const routes = routesOf(server).filter((route) => !/sign-out|link}/.test(route));
  for (const route of routes) {
    const caller = route.includes("/staff/") ? coordinator : student;
    for (const junk of ["\u0000", 1e30, [{}], null]) {
      const value = encodeURIComponent(junk);
      const body = route.startsWith("GET")
        ? undefined
        : Object.fromEntries(fields.map((name) => [name, junk]));
      for (const query of [
        "",
        parameters.map((name) => `${name}=${value}`).join("&"),
        "after=1&after=2&head=1&head=2",
      ]) {
        const { status } = await caller.call(`${route.replace(/:\w+/, value)}?${query}`, body);
        expect(status, `${route} with ${value}`).toBeLessThan(500);
      }
    }
  }
});
