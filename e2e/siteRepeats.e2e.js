import { signByMail } from "../backend/testing/byMail.js";
import { aClass } from "../backend/testing/client.js";
import { submitEntries } from "../backend/testing/work.js";
import { expect, test } from "./support/index.js";
import { signInToSite, siteIn } from "./support/site.js";

const UNREACHABLE = "The server can't be reached.";

// The server does the work, and the browser hears nothing.
async function loseNextReply({ page }, path) {
  let isLost = false;
  await page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() === "GET") return route.continue();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}

async function pressAgainAfterLoss(site, path, button) {
  await loseNextReply(site, path);
  await site.press(button);
  await site.see(UNREACHABLE);
  await site.press(button);
}

test("a broadcast is confirmed with its audience, and sent once though its reply is lost", async ({
  openPage,
  program,
}) => {
  const student = await program.as(program.student);
  const audience = `students in ${student.profile.cohortName} on hospital placements`;
  const site = await signInToSite(await openPage(), program, program.coordinator, "/site/broadcast");
  await site.choose("Cohort", student.profile.cohortName);
  await site.choose("Placed at", "Hospital");
  await site.fill("Message", "Use the north gate.");
  await site.fill("Title", "Road closed");

  await site.field("Title").press("Enter");
  await site.see(`Send to ${audience}?`);
  await site.inspect("broadcast-confirm");
  await site.page.keyboard.press("Enter");
  await site.page.getByRole("dialog").waitFor({ state: "detached" });
  expect((await student.pull()).messages).toEqual([]);

  await site.press("Send");
  await pressAgainAfterLoss(site, "/staff/messages", "Send broadcast");

  await site.see("Sent to 2 students.");
  await site.page.getByRole("listitem").getByText(`To ${audience}`).waitFor();
  expect((await student.pull()).messages).toHaveLength(1);
});

test("feedback and an approval whose replies are lost are each done once, and said to be", async ({
  openPage,
  program,
}) => {
  const student = await program.as(program.student);
  await student.saveEntries([{}]);
  const site = await signInToSite(await openPage(), program, program.preceptor, "/site/review");

  await site.press("Feedback");
  await site.fill("Your feedback", "Add the flow rate.");
  await pressAgainAfterLoss(site, "/staff/messages", "Send feedback");
  await site.see("Feedback sent.");
  await site.press("Approve");
  await pressAgainAfterLoss(site, "/staff/sign-offs", "Approve");
  await site.see("Approved 1 item.");

  expect(await site.page.getByText("not recorded").count()).toBe(0);
  expect((await student.pull()).messages).toHaveLength(1);

  // Words that were confirmed as sent are a new message the second time, also after deciding.
  await site.goTo("Signed in my name");
  await site.press("Feedback");
  await site.fill("Your feedback", "Add the flow rate.");
  await site.press("Send feedback");
  await expect.poll(async () => (await student.pull()).messages).toHaveLength(2);
});

test("a confirmation from a link whose reply is lost is said to be recorded", async ({
  server,
  openPage,
}) => {
  const { student, preceptor } = await aClass(server, 1);
  const { token } = await signByMail(student, preceptor, await submitEntries(student, 1));
  const site = siteIn(await openPage());
  await site.page.goto(`${server.url}/site/confirm#${token}`);
  await site.fill("Your full name", preceptor.name);

  await pressAgainAfterLoss(site, "/confirmations", "Confirm 1 item");

  await site.see("1 decision recorded");
});
