import { expect, test } from "vitest";
import { searchPeople, searchSkills } from "../index.js";

test.each([
  ["ci-01", ["CI-01"]],
  ["CANNUL", ["CI-01"]],
  ["circulation", ["CI-01", "CI-02"]],
  ["meniere", ["NE-01"]],
  ["écg  lead", ["CI-02"]],
  ["meniere’s", ["NE-01"]],
  ["12–lead", ["CI-02"]],
  [".*", []],
  ["  ", ["CI-01", "CI-02", "NE-01"]],
])("searching skills for '%s' finds %j", (query, codes) => {
  const skills = [
    { code: "CI-01", title: "IV cannulation", category: "Circulation" },
    { code: "CI-02", title: "12-lead ECG", category: "Circulation" },
    { code: "NE-01", title: "Ménière's assessment", category: "Neurology" },
  ];

  expect(searchSkills(skills, query).map(({ code }) => code)).toEqual(codes);
});

test.each([
  ["zoe", ["Zoë Lee"]],
  ["lee autumn", ["Zoë Lee"]],
  ["pat@", ["Pat Lee"]],
  ["null", []],
  ["", ["Zoë Lee", "Pat Lee"]],
])("searching people for '%s' finds %j", (query, names) => {
  const people = [
    { name: "Zoë Lee", email: "z@example.org", cohortName: "Autumn 2027" },
    { name: "Pat Lee", email: "pat@example.org", cohortName: null },
  ];

  expect(searchPeople(people, query).map(({ name }) => name)).toEqual(names);
});
