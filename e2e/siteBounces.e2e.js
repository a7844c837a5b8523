import { bounceMail } from "../backend/src/services/messaging/bounces.js";
import { mailsTo } from "../backend/testing/client.js";
import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

test("People lists whose mail bounced, and sends their invitation again", async ({
  openPage,
  program,
  server,
}) => {
  const { name, email } = program.student;
  // The demo sends no mail, so nothing bounces by itself.
  await bounceMail(server.context, { id: 0, recipient: email }, `550 5.1.1 <${email}>: User unknown`);
  const site = await signInToSite(await openPage(), program, program.coordinator, "/site/people");

  await site.press("Mail bounced (1)");
  await site.see(/User unknown/);
  await site.inspect("people-bounced");
  await site.press(`Send again to ${name}`);

  await site.control("Mail bounced (0)").waitFor();
  expect((await mailsTo(server, email))[0].subject).toContain("Your Practicum Logbook login");
});
