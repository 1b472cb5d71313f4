import type { StudyTree } from "../src/domain/study/studyTree";
import { buildStudyTree, type ElementSpec } from "./builders";

const VARIATION_FACTORS = [0.99, 1.02, 0.96, 1.01, 1.04, 0.98, 1, 0.97, 1.03, 1];

function buildStableElement(name: string, meanMs: number, overrides?: ElementSpec): ElementSpec {
  return {
    name,
    readings: VARIATION_FACTORS.map((factor) => Math.round(meanMs * factor)),
    ...overrides,
  };
}

const upperStitchingStudy = buildStudyTree({
  id: "upper",
  title: "Upper stitching",
  product: "Runner 240",
  station: "Line 3",
  notes: "Post-bed machine, 8 stitches per inch. Experienced operator, day shift.",
  photoUri: "photos/sample-shoe.jpg",
  operations: [
    {
      name: "Skive edges",
      elements: [
        buildStableElement("Feed the piece", 6_400),
        buildStableElement("Skive the edge", 16_450),
      ],
    },
    {
      id: "vamp",
      name: "Stitch vamp",
      elements: [
        buildStableElement("Pick up and align", 4_260),
        {
          name: "Stitch vamp seam",
          rating: 110,
          readings: [
            21_400,
            22_100,
            20_800,
            21_900,
            22_600,
            { durationMs: 28_900, flagged: true },
            21_200,
            21_700,
            20_900,
            22_300,
            21_500,
            21_800,
          ],
        },
        {
          name: "Trim thread",
          readings: [
            3_120, 3_640, 2_710, 3_350, 2_880, 3_520, 3_050, 2_790, 3_410, 3_180, 2_950, 3_600,
          ],
        },
        buildStableElement("Place in tray", 2_420, { rating: 95 }),
        { name: "Change bobbin", frequencyN: 25, readings: [38_200, 41_000] },
      ],
    },
    {
      name: "Attach tongue",
      elements: [
        buildStableElement("Position tongue", 7_300),
        buildStableElement("Stitch tongue", 17_100),
        buildStableElement("Inspect", 3_300),
      ],
    },
    {
      name: "Set eyelets",
      elements: [
        buildStableElement("Punch holes", 8_100),
        buildStableElement("Press eyelets", 10_300),
      ],
    },
  ],
});

export const SAMPLE_STUDIES: StudyTree[] = [
  upperStitchingStudy,
  buildStudyTree({
    id: "collar",
    title: "Collar attach",
    product: "Polo P-12",
    unit: "garments",
    photoUri: "photos/sample-shirt.jpg",
    updatedAt: "2027-01-07T14:00:00.000Z",
    operations: [
      {
        name: "Attach collar",
        elements: [
          buildStableElement("Match notches", 12_600),
          buildStableElement("Sew collar", 31_330),
        ],
      },
    ],
  }),
  buildStudyTree({
    id: "bracket",
    title: "Bracket bending",
    product: "BR-3310",
    unit: "parts",
    photoUri: "photos/sample-bracket.jpg",
    updatedAt: "2026-12-18T10:30:00.000Z",
    operations: [
      {
        name: "Bend bracket",
        elements: [
          buildStableElement("Load blank", 5_200),
          buildStableElement("Bend and unload", 11_230),
        ],
      },
    ],
  }),
  buildStudyTree({
    id: "packing",
    title: "Final packing",
    product: "Runner 240",
    updatedAt: "2026-12-15T09:00:00.000Z",
    operations: [
      { name: "Pack in box", elements: [{ name: "Wrap in tissue" }, { name: "Close box" }] },
    ],
  }),
];
