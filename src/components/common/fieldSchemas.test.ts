import { createTranslator } from "../../i18n/createTranslator";
import {
  createCountSchema,
  createOptionalPercentSchema,
  createOptionalTextSchema,
  createPercentSchema,
  createRequiredTextSchema,
} from "./fieldSchemas";

const t = createTranslator("en");
const PERCENT_RANGE = { min: 0, max: 100 };

function getMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe("a text field", () => {
  it("rejects required text that is only spaces", () => {
    expect(getMessage(createRequiredTextSchema(5, t), "  ")).toBe("Fill in this field.");
  });

  it("names the limit and the length of text that is too long", () => {
    expect(getMessage(createRequiredTextSchema(5, t), "Stitch")).toBe(
      "Use at most 5 characters. This has 6.",
    );
  });

  it("counts a letter with a combining accent once", () => {
    expect(createRequiredTextSchema(4, t).parse(" pec\u0327a ")).toBe("peça");
  });

  it("gives undefined for empty optional text", () => {
    expect(createOptionalTextSchema(5, t).parse(" ")).toBeUndefined();
  });
});

describe("a percent field", () => {
  it.each(["12,5", "12.5", " 12,5 % "])("reads %j as 12.5", (text) => {
    expect(createPercentSchema(PERCENT_RANGE, t).parse(text)).toBe(12.5);
  });

  it.each(["", "abc", "-1", "100.01", "12.345"])("names the range for %j", (text) => {
    expect(getMessage(createPercentSchema(PERCENT_RANGE, t), text)).toBe(
      "Enter a number from 0 to 100, with up to two decimals.",
    );
  });

  it("gives undefined for an empty optional percent", () => {
    expect(createOptionalPercentSchema(PERCENT_RANGE, t).parse("")).toBeUndefined();
  });

  it("keeps an optional percent of 0", () => {
    expect(createOptionalPercentSchema(PERCENT_RANGE, t).parse("0")).toBe(0);
  });
});

describe("a count field", () => {
  const schema = createCountSchema({ min: 1, max: 10_000 }, t);

  it.each(["1000", "1.000", "1,000"])("reads %j as 1000", (text) => {
    expect(schema.parse(text)).toBe(1000);
  });

  it.each(["0", "2.5", "10001"])("names the range for %j", (text) => {
    expect(getMessage(schema, text)).toBe("Enter a whole number from 1 to 10000.");
  });
});
