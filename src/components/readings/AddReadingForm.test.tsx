import { screen } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { listReadingRowLabels } from "../../../dev/testing/listReadingRowLabels";
import { pressButtonTwice } from "../../../dev/testing/pressButtonTwice";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { renderElementScreen } from "../../../dev/testing/renderElementScreen";
import { fillField, pressButton } from "../../../dev/testing/userActions";

it("stores consecutive readings in one manual session", async () => {
  const services = await renderElementScreen("Readings", []);

  await pressButton("Add by hand");
  await fillField("Time (s)", "4,2");
  await pressButton("Add and type another");
  await fillField("Time (s)", "0.5 min");
  await pressButton("Add reading");

  expect(listReadingRowLabels()).toEqual([
    "Reading 1, 4.20 s, Cycle 1",
    "Reading 2, 30.00 s, Cycle 2",
  ]);
  expect(await readStoredRecords(services, "sessions")).toMatchObject([
    { mode: "manual", state: "finished" },
  ]);
});

it("stores one reading for a double tap", async () => {
  const services = await renderElementScreen("Readings", []);
  await pressButton("Add by hand");
  await fillField("Time (s)", "4");

  await pressButtonTwice("Add reading");

  expect(await readStoredRecords(services, "readings")).toHaveLength(1);
});

it("opens the Paywall when timing is locked", async () => {
  await renderElementScreen("Readings", [5_000], { entitlement: buildEntitlement(61) });

  await pressButton("Add a reading by hand");

  expect(await screen.findByRole("heading", { name: "Keep timing" })).toBeOnTheScreen();
});

it("names the limit when the study is full", async () => {
  await renderElementScreen("Readings", Array(20_000).fill(5_000));

  await pressButton("Add a reading by hand");

  expect(screen.getByText(/^A study holds at most 20000 readings/)).toBeOnTheScreen();
});

it("keeps the typed time when the limit is reached with the form open", async () => {
  await renderElementScreen("Readings", Array(19_999).fill(5_000));
  await pressButton("Add a reading by hand");
  await fillField("Time (s)", "4");
  await pressButton("Add and type another");

  await fillField("Time (s)", "6");
  await pressButton("Add reading");

  expect(screen.getByText(/^A study holds at most 20000 readings/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Time (s)")).toHaveDisplayValue("6");
});
