import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { SAMPLE_STUDIES } from "../../../dev/sampleStudies";
import { readWorkbook } from "../../../dev/testing/readWorkbook";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";

function renderExport({ studyId = "upper", ...options } = {}) {
  return renderApp({
    studyTrees: SAMPLE_STUDIES,
    routes: [{ name: "Export", params: { studyId } }],
    ...options,
  });
}

async function pressControls(role, ...names) {
  for (const name of names) await fireEventAsync.press(screen.getByRole(role, { name }));
}

/** Presses the button and returns the contents of the shared file. */
async function shareReport({ reportFiles }, buttonName = "Create and share") {
  await pressButton(buttonName);
  await waitFor(() => expect(reportFiles.sharedFiles).toHaveLength(1));
  return reportFiles.contentsByUri.get(reportFiles.sharedFiles[0].uri);
}

/** Holds the export at its file write until the returned function is called. */
async function startBlockedExport({ reportFiles }) {
  let releaseWrite = () => {};
  reportFiles.writeBarrier = new Promise((resolve) => {
    releaseWrite = resolve;
  });
  await pressButton("Create and share");
  await screen.findByRole("progressbar", { name: "Creating the file…" });
  return releaseWrite;
}

afterEach(() => jest.restoreAllMocks());

describe("Export", () => {
  it("acceptance check 10: exports to Excel offline and opens the share sheet", async () => {
    const fetchSpy = jest
      .spyOn(globalThis, "fetch")
      .mockRejectedValue(new TypeError("Network request failed"));
    const services = await renderExport({
      configureServices: ({ billing }) => {
        billing.behavior = "unreachable";
      },
    });

    await pressControls("radio", "Excel");
    const workbook = readWorkbook(await shareReport(services));

    expect(services.reportFiles.sharedFiles).toEqual([
      { uri: "file:///cache/exports/Upper stitching 2027-01-10.xlsx", format: "xlsx" },
    ]);
    expect(workbook.visibleSheetNames).toEqual(["Summary", "Elements", "Readings", "Charts"]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it("shares a PDF with the photo after the trial has ended", async () => {
    const services = await renderExport({ entitlement: buildEntitlement(61) });

    expect(await shareReport(services)).toContain("data:image/jpeg;base64,/9j/");
  });

  it("shows the file's name for the chosen format", async () => {
    await renderExport();

    await pressControls("radio", "Excel");

    expect(screen.getByText("Upper stitching 2027-01-10.xlsx")).toBeOnTheScreen();
  });

  it("leaves out a section that is switched off", async () => {
    const services = await renderExport();

    await pressControls("switch", "Readings");

    expect(await shareReport(services)).not.toContain("Readings by cycle");
  });

  it("asks for a section when all are switched off", async () => {
    await renderExport();

    await pressControls("switch", "Summary", "Readings", "Chart", "Photo");

    expect(screen.getByText("Choose at least one section.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Create and share" })).toBeDisabled();
  });

  it("offers only the summary for a study without readings or a photo", async () => {
    await renderExport({ studyId: "packing" });

    expect(screen.getAllByRole("switch", { checked: false, disabled: true })).toHaveLength(3);
  });

  it("says that there is no photo when its file is missing", async () => {
    await renderExport({ configureServices: ({ photos }) => photos.files.clear() });

    expect(await screen.findByText("This study has no photo")).toBeOnTheScreen();
  });

  it("shares one file when the button is pressed again during the export", async () => {
    const services = await renderExport();
    const releaseWrite = await startBlockedExport(services);

    await pressButton("Create and share");
    await act(async () => releaseWrite());
    await waitFor(() => expect(screen.queryByRole("progressbar")).toBeNull());

    expect(services.reportFiles.sharedFiles).toHaveLength(1);
  });

  it("does not open the share sheet after the user has left", async () => {
    const services = await renderExport();
    const releaseWrite = await startBlockedExport(services);

    await pressButton("Back");
    await act(async () => {
      releaseWrite();
      await jest.advanceTimersByTimeAsync(1_000);
    });

    expect(services.reportFiles.contentsByUri.size).toBe(1);
    expect(services.reportFiles.sharedFiles).toEqual([]);
  });

  it.each([
    ["writeError", "write failed: ENOSPC (No space left on device)", /not enough storage/],
    [
      "writeError",
      "An error occurred while writing the PDF data",
      /^Cause: An error occurred while writing/,
    ],
    ["shareError", "Another share request is being processed now.", /share sheet did not open/],
  ])("names the cause of a %s with the message %j", async (errorField, message, expectedText) => {
    const { reportFiles } = await renderExport();
    reportFiles[errorField] = new Error(message);

    await pressButton("Create and share");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("succeeds on a retry after a failure", async () => {
    const services = await renderExport();
    services.reportFiles.writeError = new Error("ENOSPC");
    await pressButton("Create and share");
    await screen.findByText(/not enough storage/);

    services.reportFiles.writeError = null;

    expect(await shareReport(services, "Try again")).toContain("Upper stitching");
  });

  it("warns in the report when stored data is damaged", async () => {
    const services = await renderExport({
      configureServices: ({ keyValueStorage }) =>
        keyValueStorage.entries.set("readings", '[{"id":'),
    });

    expect(await shareReport(services)).toContain("Some stored records could not be read");
  });

  it("keeps a shared file until the next launch", async () => {
    const services = await renderExport();
    await shareReport(services);
    expect(services.reportFiles.contentsByUri.size).toBe(1);

    await relaunchApp(services);

    expect(services.reportFiles.contentsByUri.size).toBe(0);
  });
});
