import { earlierVerdicts, openingVerdict } from "@practicum-logbook/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { aGuest, openLink, signByMail } from "../../testing/byMail.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { changeOf, decideOnline, deletionOf, entryOf, outcomes, push, store } from "../../testing/work.js";

const server = useServer();

let student, classmate, preceptor, original, copy;
beforeEach(async () => {
  ({ student, classmate, preceptor } = await aClass(server));
  original = entryOf(student);
  copy = entryOf(student, { correctsId: original.id });
});

const review = async () => (await preceptor.ask("GET /staff/review")).entries;

describe("whoever signs a copy online is shown its original's rejection", () => {
  const REJECTION = { decision: "reject", comment: "Not safe yet." };

  async function shownInReviewAndByLink() {
    const { token } = await signByMail(student, preceptor, [copy], { decision: null });
    const [{ record }] = (await openLink(server, token)).data.items;
    return [(await review()).find(({ id }) => id === copy.id), record];
  }

  async function expectShown(title) {
    for (const shown of await shownInReviewAndByLink()) {
      expect(earlierVerdicts(shown)).toMatchObject([{ ...REJECTION, title }]);
      expect(openingVerdict(shown, null).decision).toBeNull();
    }
  }

  test("even if the original has been deleted", async () => {
    await store(student, original, copy);
    const [rejected] = await decideOnline(preceptor, [original], "reject", REJECTION.comment);
    await expectShown(`Rejected by ${preceptor.name}`);

    const [draft] = await push(student, changeOf({ ...original, status: "draft" }, rejected.revision));
    expect(outcomes(await push(student, deletionOf(original, draft.revision)))).toEqual(["accepted"]);
    await expectShown(`Rejected by ${preceptor.name}`);
  });

  test("even if it was never confirmed", async () => {
    await store(student, original, copy);
    const guest = aGuest();
    await signByMail(student, guest, [original], REJECTION);

    await expectShown(`Rejected by ${guest.name} (unconfirmed)`);
  });

  test("unless the entry that it names is a classmate's", async () => {
    const [theirs] = await store(classmate, entryOf(classmate));
    await signByMail(classmate, aGuest(), [theirs], REJECTION);
    [copy] = await store(student, entryOf(student, { correctsId: theirs.id }));

    expect((await shownInReviewAndByLink()).map(earlierVerdicts)).toEqual([[], []]);
  });
});
