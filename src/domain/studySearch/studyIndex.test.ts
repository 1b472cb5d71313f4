import { buildStudyTree } from "../../../dev/builders";
import { buildStudyIndex, searchStudyIndex } from "./studyIndex";

function listTitles(studies, { query = "", sortOrder = "title" } = {}) {
  const studyIndex = buildStudyIndex(studies.map(buildStudyTree), sortOrder);
  return searchStudyIndex(studyIndex, query).map(({ study }) => study.title);
}

describe("searchStudyIndex", () => {
  const studies = [
    { title: "Costura do calçado", product: "Tênis 240", station: "Linha 3" },
    { title: "Pose d’œillets", product: "Botte (hiver)" },
    { title: "Packing", notes: "costura" },
  ];

  it.each([
    ["case", "COSTURA", ["Costura do calçado"]],
    ["accents missing from the query", "calcado", ["Costura do calçado"]],
    ["accents missing from the title", "pácking", ["Packing"]],
    ["decomposed accents", "te\u0302nis", ["Costura do calçado"]],
    ["ligatures and the kind of apostrophe", "d'oeillets", ["Pose d’œillets"]],
    ["word order and surplus spaces", "  240   costura ", ["Costura do calçado"]],
  ])("ignores %s", (_description, query, expectedTitles) => {
    expect(listTitles(studies, { query })).toEqual(expectedTitles);
  });

  it("matches the station", () => {
    expect(listTitles(studies, { query: "linha 3" })).toEqual(["Costura do calçado"]);
  });

  it("treats regular expression syntax as text", () => {
    expect(listTitles(studies, { query: "(hiver" })).toEqual(["Pose d’œillets"]);
  });

  it("requires every word", () => {
    expect(listTitles(studies, { query: "costura botte" })).toEqual([]);
  });

  it("returns every study for a blank query", () => {
    expect(listTitles(studies, { query: " " })).toHaveLength(3);
  });
});

describe("buildStudyIndex", () => {
  it("orders the numbers in titles by value", () => {
    const studies = ["Line 10", "Line 2", "Line 003", "Line 0"].map((title) => ({ title }));

    expect(listTitles(studies)).toEqual(["Line 0", "Line 2", "Line 003", "Line 10"]);
  });

  it("orders titles regardless of case and accents", () => {
    const studies = ["Zip", "Étiquetage", "assembly", "Folding"].map((title) => ({ title }));

    expect(listTitles(studies)).toEqual(["assembly", "Étiquetage", "Folding", "Zip"]);
  });

  it("orders by the latest update first", () => {
    const studies = [
      { title: "Older", updatedAt: "2026-12-18T10:00:00.000Z" },
      { title: "Newer", updatedAt: "2027-01-10T09:00:00.000Z" },
    ];

    expect(listTitles(studies, { sortOrder: "date" })).toEqual(["Newer", "Older"]);
  });
});
