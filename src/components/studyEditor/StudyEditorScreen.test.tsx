import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { buildStudyTree, SAMPLE_DATE } from "../../../dev/builders";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressButton } from "../../../dev/testing/userActions";

const SAVE_LABEL = "Save and add operations";
const PHOTO_URI = "photos/sample-bracket.jpg";

async function renderNewStudy(fakePhotoState = {}) {
  const services = await renderApp({ routes: [{ name: "StudyEditor", params: {} }] });
  Object.assign(services.photos, fakePhotoState);
  await fillField("Title", "Lasting");
  return services;
}

function renderExistingStudy(overrides) {
  return renderApp({
    studyTrees: [buildStudyTree({ photoUri: PHOTO_URI, ...overrides })],
    routes: [{ name: "StudyEditor", params: { studyId: "study" } }],
  });
}

async function saveStudy(services, label = SAVE_LABEL) {
  await pressButton(label);
  return (await readStoredRecords(services, "studies"))[0];
}

function selectUnit(name) {
  return fireEventAsync.press(screen.getByRole("radio", { name }));
}

async function killInBackground(services) {
  await act(async () => services.system.setForeground(false));
  return relaunchApp(services);
}

describe("fields", () => {
  it("acceptance check 2: a saved study appears in the list", async () => {
    await renderApp();
    await pressButton("New study");
    await fillField("Title", "Upper stitching");
    await selectUnit("pairs");
    await pressButton(SAVE_LABEL);
    expect(screen.getByText("No operations yet")).toBeOnTheScreen();
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /^Upper stitching/ })).toHaveTextContent(
      /min per pair/,
    );
  });

  it("defaults to rating 100 and allowance 15", async () => {
    const services = await renderNewStudy();

    expect(await saveStudy(services)).toMatchObject({ defaultRating: 100, defaultAllowance: 15 });
  });

  it("stores every field, cleaned", async () => {
    const services = await renderNewStudy();
    await fillField("Product", " Runner 240 ");
    await fillField("Workstation or line", "Line 3");
    await selectUnit("Other…");
    await fillField("Custom unit", "Box ");
    await fillField("Default rating", " 110 % ");
    await fillField("Default allowance", "12,5");
    await fillField("Notes", "Day shift\n<b>x</b>");

    expect(await saveStudy(services)).toEqual({
      id: expect.any(String),
      title: "Lasting",
      product: "Runner 240",
      station: "Line 3",
      unit: "Box",
      defaultRating: 110,
      defaultAllowance: 12.5,
      notes: "Day shift\n<b>x</b>",
      createdAt: SAMPLE_DATE,
      updatedAt: SAMPLE_DATE,
    });
  });

  it.each([
    ["Title", "  ", "Fill in this field."],
    ["Title", "a".repeat(121), "Use at most 120 characters. This has 121."],
    ["Product", "a".repeat(121), "Use at most 120 characters. This has 121."],
    ["Notes", "a".repeat(2_001), "Use at most 2000 characters. This has 2001."],
    ["Custom unit", "a".repeat(21), "Use at most 20 characters. This has 21."],
    ["Default rating", "151", "Enter a number from 50 to 150, with up to two decimals."],
    ["Default allowance", "abc", "Enter a number from 0 to 100, with up to two decimals."],
  ])("rejects an invalid %s at once and keeps the text (%#)", async (label, text, message) => {
    const services = await renderExistingStudy({ unit: "boxes" });
    await fillField(label, text);
    expect(screen.getByText(message)).toBeOnTheScreen();

    expect(await saveStudy(services, "Save")).toMatchObject({
      title: "Upper stitching",
      unit: "boxes",
    });
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it("ignores an invalid custom unit once a preset is selected", async () => {
    const services = await renderNewStudy();
    await selectUnit("Other…");
    await fillField("Custom unit", "a".repeat(21));
    await selectUnit("kg");

    expect(await saveStudy(services)).toMatchObject({ unit: "kg" });
  });

  it("shows an edited title in the list", async () => {
    await renderExistingStudy();
    await fillField("Title", "Sole bonding");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: /^Sole bonding/ })).toBeOnTheScreen();
  });

  it("keeps the date of a study that is saved untouched", async () => {
    const services = await renderExistingStudy({ defaultAllowance: 33.33 });
    services.clock.advanceTime(60_000);

    expect(await saveStudy(services, "Save")).toMatchObject({ updatedAt: SAMPLE_DATE });
  });

  it("creates one study when Save is pressed twice", async () => {
    const services = await renderNewStudy();
    const saveButton = screen.getByRole("button", { name: SAVE_LABEL });
    await act(async () => {
      saveButton.props.onClick({});
      saveButton.props.onClick({});
    });

    expect(await readStoredRecords(services, "studies")).toHaveLength(1);
  });
});

describe("leaving", () => {
  it("keeps the typed text on Keep editing", async () => {
    await renderNewStudy();
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lasting");
  });

  it("does not ask when nothing changed", async () => {
    await renderExistingStudy();
    await pressButton("Close");

    expect(screen.getByRole("button", { name: /^Upper stitching/ })).toBeOnTheScreen();
  });
});

describe("photo", () => {
  it("keeps only the last picked photo", async () => {
    const services = await renderNewStudy();
    await pressButton("Camera");
    await pressButton("Gallery");
    const { photoUri } = await saveStudy(services);

    expect(services.photos.listCreatedPhotoUris()).toEqual([photoUri]);
  });

  it("deletes the stored photo when it is replaced", async () => {
    const services = await renderExistingStudy();
    await pressButton("Camera");
    await saveStudy(services, "Save");

    expect(services.photos.files.has(PHOTO_URI)).toBe(false);
  });

  it("deletes the stored photo when it is removed", async () => {
    const services = await renderExistingStudy();
    await pressButton("Remove photo");

    expect(await saveStudy(services, "Save")).not.toHaveProperty("photoUri");
    expect(services.photos.files.has(PHOTO_URI)).toBe(false);
  });

  it("deletes the picked photo and keeps the stored one on Discard", async () => {
    const services = await renderExistingStudy();
    await pressButton("Camera");
    await pressButton("Close");
    await pressButton("Discard changes");

    expect(services.photos.listCreatedPhotoUris()).toEqual([]);
    expect(services.photos.files.has(PHOTO_URI)).toBe(true);
  });

  it("offers the system settings when permission is denied", async () => {
    const services = await renderNewStudy({ pickOutcome: "permissionDenied" });
    await pressButton("Camera");
    await pressButton("Open settings");

    expect(services.system.openSettingsCount).toBe(1);
  });

  it("saves without a photo when permission is denied", async () => {
    const services = await renderNewStudy({ pickOutcome: "permissionDenied" });
    await pressButton("Gallery");
    const study = await saveStudy(services);

    expect([study.title, study.photoUri]).toEqual(["Lasting", undefined]);
  });

  it("says when the picker fails", async () => {
    await renderNewStudy({ pickOutcome: "failed" });
    await pressButton("Camera");

    expect(screen.getByText(/The photo couldn’t be added/)).toBeOnTheScreen();
  });

  it("keeps the form open when the photo cannot be stored", async () => {
    await renderNewStudy({ isDiskFull: true });
    await pressButton("Camera");
    await pressButton(SAVE_LABEL);

    expect(screen.getByText(/the photo couldn’t be stored/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lasting");
  });
});

describe("draft", () => {
  it("restores the text and the new photo after a kill while the camera is open", async () => {
    const services = await renderNewStudy({
      hasPendingPhoto: true,
      pickPhoto: () => new Promise(() => {}),
    });
    void pressButton("Camera");
    await screen.findByRole("button", { name: "Camera", busy: true });
    await killInBackground(services);

    expect(await saveStudy(services)).toMatchObject({
      title: "Lasting",
      photoUri: expect.stringMatching(/^photos\//),
    });
  });

  it("restores the edits of an existing study as unsaved changes", async () => {
    const services = await renderExistingStudy();
    await fillField("Notes", "Night shift");
    await killInBackground(services);

    expect(await saveStudy(services, "Save")).toMatchObject({ id: "study", notes: "Night shift" });
  });

  it("does not reopen the editor after a save", async () => {
    const services = await renderNewStudy();
    await pressButton("Camera");
    await saveStudy(services);
    await killInBackground(services);

    expect(screen.getByRole("button", { name: /^Lasting/ })).toBeOnTheScreen();
  });

  it("deletes an unreadable draft and its photo at launch", async () => {
    const { photos } = await renderApp({
      configureServices: (services) => {
        services.photos.writeDraft('{"values":');
        services.photos.files.set("draft/abandoned.jpg", "");
      },
    });

    expect([photos.readDraft(), photos.listCreatedPhotoUris()]).toEqual([null, []]);
  });
});
