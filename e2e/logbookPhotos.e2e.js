import { expect, test } from "./support/index.js";

const PLACE = "Ward 7, Example Hospital";

/** An EXIF segment that names a place, and says that the picture must be turned a quarter to stand upright. */
function exifSegment() {
  const tiff = Buffer.alloc(38);
  tiff.write("MM\0*\0\0\0\b\0\x02", "latin1");
  const tags = [
    { tag: 0x010e, type: 2, count: PLACE.length + 1, value: tiff.length },
    { tag: 0x0112, type: 3, count: 1, value: 6 << 16 },
  ];
  tags.forEach(({ tag, type, count, value }, index) => {
    const at = 10 + 12 * index;
    tiff.writeUInt16BE(tag, at);
    tiff.writeUInt16BE(type, at + 2);
    tiff.writeUInt32BE(count, at + 4);
    tiff.writeUInt32BE(value, at + 8);
  });
  const body = Buffer.concat([Buffer.from("Exif\0\0"), tiff, Buffer.from(`${PLACE}\0`)]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** What a phone held upright writes: 2,400 by 1,800 pixels, lying on its side. */
async function sidewaysPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2400, height: 1800 });
    const pen = canvas.getContext("2d");
    pen.fillStyle = "teal";
    pen.fillRect(0, 0, 1800, 1800);
    return canvas.toDataURL("image/jpeg").split(",")[1];
  });
  const jpeg = Buffer.from(base64, "base64");
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment(), jpeg.subarray(2)]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

async function pick(phone, file) {
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.tap("Photos");
  await (await chooser).setFiles(file);
}

async function startJournal(phone) {
  await phone.signIn();
  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.fill("Your reflection", "The airway trolley");
}

test("a photo is uploaded upright, small and without EXIF, and opens on a second phone", async ({
  phone,
  openPhone,
  program,
}) => {
  await startJournal(phone);
  await pick(phone, await sidewaysPhoto(phone.page));
  await phone.control("View photo 1").scrollIntoViewIfNeeded();
  await phone.expectAccessible();
  await phone.screenshot("entry-photo");
  await phone.tap("Submit for sign-off");
  await phone.see("Sign off 1 item");
  await phone.control(/^Sync status: nothing waiting/).waitFor();

  const student = await program.as(program.student);
  const [{ photoIds }] = (await student.pull()).entries;
  const reply = await fetch(`${program.url}/files/${photoIds[0]}`, {
    headers: { Authorization: `Bearer ${student.sessionToken}` },
  });
  const uploaded = Buffer.from(await reply.arrayBuffer());
  expect(reply.headers.get("content-type")).toBe("image/jpeg");
  expect(["Exif", PLACE].filter((trace) => uploaded.includes(trace))).toEqual([]);

  const second = await openPhone();
  await second.signIn();
  await second.tap(/^The airway trolley/);
  await second.tap("View photo 1");
  const shown = second.page.getByRole("dialog").getByRole("img", { name: "photo 1" });
  await expect
    .poll(() => shown.evaluate((image) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([1200, 1600]);
  await second.expectAccessible();
  await second.screenshot("entry-photo-full");
});

test("a file that is no picture is refused, and the text stays", async ({ phone }) => {
  await startJournal(phone);

  await pick(phone, { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Not a picture.") });

  await phone.expectInSight(/can't be opened as a picture/);
  expect(await phone.field("Your reflection").inputValue()).toBe("The airway trolley");
});

test("a transparent picture is laid on white", async ({ phone }) => {
  await startJournal(phone);
  const base64 = await phone.page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1999, height: 1001 });
    const pen = canvas.getContext("2d");
    pen.fillStyle = "red";
    pen.fillRect(0, 0, 1000, 500);
    return canvas.toDataURL("image/png").split(",")[1];
  });

  await pick(phone, { name: "chart.png", mimeType: "image/png", buffer: Buffer.from(base64, "base64") });

  await phone.tap("View photo 1");
  const shown = phone.page.getByRole("dialog").getByRole("img", { name: "photo 1" });
  const corners = await shown.evaluate(async (image) => {
    await image.decode();
    const pen = document.createElement("canvas").getContext("2d");
    pen.drawImage(image, 0, 0, 100, 100);
    const colourAt = (at) => [...pen.getImageData(at, at, 1, 1).data].map((part) => Math.round(part / 255));
    return [10, 90].map(colourAt);
  });
  expect(corners).toEqual([
    [1, 0, 0, 1],
    [1, 1, 1, 1],
  ]);
});

/** Opens the photo picker, and gives the step that chooses a picture in it. */
async function openPicker(phone) {
  const buffer = await phone.page.screenshot({ type: "jpeg" });
  const opened = phone.page.waitForEvent("filechooser");
  await phone.tap("Photos");
  const chooser = await opened;
  return () => chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

test("an entry can't be saved without a photo that is still on its way", async ({ phone }) => {
  await phone.signIn();
  await phone.tap("New entry");

  const choose = await openPicker(phone);

  await expect.poll(() => phone.control("Submit for sign-off").isDisabled()).toBe(true);
  expect(await phone.control("Save draft").isDisabled()).toBe(true);
  await choose();
  await phone.tap("Save draft");
  await phone.tap(/^Skill demonstration .*Draft/);
  await phone.control("View photo 1").waitFor();
});

/** Asks for a photo, leaves the form, opens it again and writes on. Gives the step that chooses the photo. */
async function reopenWhilePicking(phone) {
  await startJournal(phone);
  const choose = await openPicker(phone);
  await phone.tap("Back");
  await phone.tap("Unfinished: The airway trolley");
  await phone.fill("Your reflection", "The airway trolley again");
  return choose;
}

test("a late photo joins its form that was opened again and edited", async ({ phone }) => {
  const choose = await reopenWhilePicking(phone);
  expect(await phone.control("Save draft").isDisabled()).toBe(true);

  await choose();

  await phone.tap("Save draft");
  await phone.tap(/^The airway trolley again/);
  await phone.control("View photo 1").waitFor();
});

test("a late photo is kept with the latest text of a form that was left", async ({ phone }) => {
  const choose = await reopenWhilePicking(phone);
  await phone.tap("Back");

  await choose();

  await phone.tap("Unfinished: The airway trolley again");
  await phone.control("Remove photo 1").waitFor();
  expect(await phone.field("Your reflection").inputValue()).toBe("The airway trolley again");
});
