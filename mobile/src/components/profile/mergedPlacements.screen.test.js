import { launchSignedIn, newProgram, screen, see, tap, visit } from "../../../testing/screens";

test("a merged twin is never listed, and its work is handed over with the rest", async () => {
  const program = await newProgram();
  const coordinator = await program.as(program.coordinator);
  const placements = async () => (await (await program.as(program.student)).pull()).reference.placements;
  const [kept] = await placements();
  const { siteType, startDate, endDate, preceptorIds } = kept;
  const details = { siteName: "Twin", siteType, startDate, endDate, preceptorIds };
  await coordinator.ask("POST /staff/placements", { studentId: program.student.id, ...details });
  const twin = (await placements()).find(({ id }) => id !== kept.id);
  const student = await program.as(program.student);
  const [draft] = await student.saveEntries([
    { placementId: twin.id, status: "draft" },
    { placementId: twin.id },
    { placementId: kept.id },
  ]);
  await coordinator.ask(`POST /staff/placements/${twin.id}/merge`, { intoId: kept.id });

  await launchSignedIn(program);
  await tap(/Sign off 2 items/);
  await see("Hand over 2 items");

  await visit("/student/profile");
  await see("Your logbook as a PDF");
  expect(screen.getAllByText(/^Hospital\s/)).toHaveLength(1);
  expect(screen.queryByText("All placements")).toBeNull();

  await visit(`/student/entry/edit?id=${draft.id}`);
  await tap(`Placement: ${kept.siteName}`);
  expect(await screen.findAllByRole("radio", { name: new RegExp(kept.siteName) })).toHaveLength(1);
});
