import { act } from "@testing-library/react-native";

import type { FakeServices } from "../createFakeServices";

/** Returns the first stored page of a collection, after the pending write. */
export async function readStoredRecords(
  services: FakeServices,
  collection: "studies" | "operations" | "elements" | "sessions" | "readings",
): Promise<unknown[]> {
  await act(async () => {});
  return JSON.parse((await services.keyValueStorage.getItem(collection)) ?? "[]");
}
