import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

import type { IdGenerator } from "../IdGenerator";

const UUID_BYTE_COUNT = 16;

export function createNativeIdGenerator(): IdGenerator {
  // Hermes has no global crypto object, so uuid receives its random bytes from expo-crypto.
  return {
    generateId: () => createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
  };
}
