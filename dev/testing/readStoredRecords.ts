import { act } from "@testing-library/react-native";

import type { FakeServices } from "../createFakeServices";

/** Returns the first stored page of a collection, after the pending write. */
export async function readStoredRecords(
  services: FakeServices,
  collection: "readings" | "sessions" | "studies",
): Promise<unknown[]> {
  await act(async () => {});
  return JSON.parse((await services.keyValueStorage.getItem(collection)) ?? "[]");
}
