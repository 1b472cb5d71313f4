import { escapeMarkup } from "./markup";

describe("escapeMarkup", () => {
  it("escapes tags, quotes and entities", () => {
    expect(escapeMarkup('<b a="1">&amp;</b>')).toBe("&lt;b a=&quot;1&quot;&gt;&amp;amp;&lt;/b&gt;");
  });

  it("removes control characters and unpaired surrogates, and keeps emoji and line breaks", () => {
    expect(escapeMarkup("a\u0000\u000B\uD83D\n👟\uFFFF")).toBe("a\n👟");
  });
});
