import { z } from "zod";

import type { KeyValueStorage } from "../platform/KeyValueStorage";

export type ReadResult<Value> =
  { status: "valid"; value: Value } | { status: "absent" | "invalid" | "rejected" };

/** Never rejects. A valid value is returned as stored, with any fields that `schema` omits. */
export async function readJsonValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value, Value>,
): Promise<ReadResult<Value>> {
  const text = await storage.getItem(key).catch(() => undefined);
  if (text === undefined) return { status: "rejected" };
  if (text === null) return { status: "absent" };
  try {
    const value: unknown = JSON.parse(text);
    return z.validate(schema, value) ? { status: "valid", value } : { status: "invalid" };
  } catch {
    return { status: "invalid" };
  }
}
