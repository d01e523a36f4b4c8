import { describe, expect, it } from "vitest";
import { createXlsx, importContent } from "./test/importSteps";

const HEADER = "Name;Length;Width;Qty";

function importColumns(headings, cells) {
  return importContent(`${HEADER};${headings}\nSide;720;560;1;${cells}`);
}

describe("numbers", () => {
  it.each([
    ["600,5", 600.5],
    ["600.5", 600.5],
    ["1.234,5", 1234.5],
    ["1,234.5", 1234.5],
    ["1 234", 1234],
    ["1'234.5", 1234.5],
    ["720.000", 720],
    ["1.985E+03", 1985],
    ["12 3/8 in", 314.325],
    ['12.375"', 314.325],
    ['="720"', 720],
    ["~ 720 mm", 720],
  ])("reads %s as %d mm", (text, lengthMm) => {
    expect(
      importContent(`${HEADER}\nSide;${text};560;1\nShelf;564;500;1`).parts[0],
    ).toMatchObject({ name: "Side", lengthMm });
  });

  it.each(["2", "2,00", "2x", "×2", "2 pcs", "2 шт.", "２"])(
    "reads the quantity %s",
    (text) => {
      expect(importContent(`${HEADER}\nSide;720;560;${text}`).sizes).toEqual([
        [720, 560, 2],
      ]);
    },
  );

  it.each(["1.234", "1,234", "１，２３４"])(
    "blocks the import on %s when nothing shows the separator",
    (text) => {
      expect(importContent(`${HEADER}\nSide;${text};560;1`)).toMatchObject({
        parts: [],
        noticeKinds: ["ambiguousNumber"],
      });
    },
  );

  it("blocks the import on 1.234 when other rows use both separators", () => {
    expect(
      importContent(`${HEADER}\nA;1.234;560;1\nB;600.5;400,5;1`).noticeKinds,
    ).toEqual(["ambiguousNumber"]);
  });

  it("blocks the import when the other rows' separator makes 1.234 a tiny side", () => {
    expect(importContent(`${HEADER}\nSide;1.234;560.5;1`).noticeKinds).toEqual([
      "ambiguousNumber",
    ]);
  });

  it("reads an ascending French quantity as a quantity, not a row number", () => {
    expect(
      importContent("Nombre;Longueur;Largeur\n1;720;560\n2;720;560\n3;720;560")
        .parts,
    ).toMatchObject([{ qty: 1 }, { qty: 2 }, { qty: 3 }]);
  });

  it("resolves 1.234 by the separator of another size", () => {
    expect(importContent(`${HEADER}\nSide;1.234;560,5;1`).sizes).toEqual([
      [1234, 560.5, 1],
    ]);
  });

  it.each([
    [",", 1234],
    [".", 1.234],
  ] as const)(
    "resolves 1.234 by the chosen separator %s",
    (decimalSeparator, lengthMm) => {
      expect(
        importContent(`${HEADER}\nSide;1.234;560;1`, "mm", { decimalSeparator })
          .parts,
      ).toMatchObject([{ lengthMm }]);
    },
  );
});

describe("skipped rows", () => {
  it.each([
    ["Side;tbc;560;1", "length is not a number"],
    ["Side;-720;560;1", "length is not a number"],
    ["Side;720;;1", "width is missing"],
    ["Side;720;0;1", "width is zero"],
    ["Side;10001;560;1", "length is too large"],
    ["Side;720;560;", "quantity is missing"],
    ["Side;720;560;0", "quantity is zero"],
    ["Side;720;560;1,5", "quantity is not a whole number"],
    ["Side;720;560;10000", "quantity is too large"],
    ["Total:;1440;1120;2", "a total, not a part"],
    ["Side;720;5;560;2", "more cells than headings"],
  ])("skips %s", (row, reason) => {
    expect(importContent(`${HEADER}\n\n${row}`).issues).toEqual([
      `Row 3: ${reason}`,
    ]);
  });

  it("ignores a repeated header", () => {
    expect(
      importContent(`${HEADER}\nA;720;560;1\n${HEADER}\nB;720;560;1`).rows,
    ).toMatchObject([
      { name: "A", issue: null },
      { name: "B", issue: null },
    ]);
  });

  it.each([
    ["other columns", "Name;Qty;Length;Width\nOak;5;2440;1220"],
    ["a stock title", `Stock sheets\n${HEADER}\nOak;2440;1220;5`],
  ])("skips a second table with %s", (_description, table) => {
    expect(importContent(`${HEADER}\nSide;720;560;2\n${table}`).sizes).toEqual([
      [720, 560, 2],
    ]);
  });
});

describe("options", () => {
  it.each([
    ["Top band;Right band", "ABS 2;x", { top: "ABS 2", right: "" }],
    ["Edge Length 2;Edge Width 1", "Oak;no", { bottom: "Oak" }],
    ["L1;L2;W1;W2", "1;0;-;✓", { top: "", right: "" }],
    [
      "Fita C1;Fita C2;Fita L1;Fita L2",
      ";PVC;PVC;",
      { bottom: "PVC", left: "PVC" },
    ],
    [
      "Canto largo;Canto ancho;Tipo de canto",
      "2;1;ABS",
      { top: "ABS", bottom: "ABS", left: "ABS" },
    ],
    ["Banding", "2W-1L", { top: "", left: "", right: "" }],
    ["Banding", "L2, W1", { bottom: "", left: "" }],
    ["Edging", "front + left", { top: "", left: "" }],
    ["Okleina", "dookoła", { top: "", bottom: "", left: "", right: "" }],
    ["Banding", "None", {}],
  ])("reads the bands of %s: %s", (headings, cells, expectedTexts) => {
    expect(importColumns(headings, cells).parts[0].bandTexts).toEqual({
      top: null,
      bottom: null,
      left: null,
      right: null,
      ...expectedTexts,
    });
  });

  it("swaps the sides and bands of a part whose grain runs along its width", () => {
    expect(importColumns("Grain;Top band", "Width;ABS").parts).toMatchObject([
      {
        lengthMm: 560,
        widthMm: 720,
        grainLocked: true,
        bandTexts: { top: null, left: "ABS" },
      },
    ]);
  });

  it("applies a merged material cell to each of its rows", () => {
    const workbook = createXlsx(
      {
        Parts: [
          ["Material", "L", "W"],
          ["Oak", 720, 560],
          [null, 564, 500],
        ],
      },
      ["A2:A3"],
    );

    expect(importContent(workbook).parts).toMatchObject([
      { material: "Oak" },
      { material: "Oak" },
    ]);
  });

  it("truncates a name to the limit of the part form", () => {
    expect(
      importContent(`${HEADER}\n${"a".repeat(200)};720;560;1`).parts[0].name,
    ).toHaveLength(120);
  });
});

describe("notices", () => {
  it.each([
    ["missingColumn", "Name;Length;Span;Qty\nSide;720;560;1"],
    ["noValidRows", `${HEADER}\nSide;tbc;560;1`],
    ["inferredColumns", "Side;720;560;2"],
    ["noQtyColumn", "Length;Width\n720;560"],
    ["unusualSizes", `${HEADER}\nSide;24;12;1`],
    ["unreadBands", `${HEADER};Banding\nSide;720;560;1;some`],
    ["unreadableText", `${HEADER}\nT\ufffdr;720;560;1`],
  ])("reports %s", (kind, text) => {
    expect(importContent(text).noticeKinds).toEqual([kind]);
  });
});

it.each(["Kidney", "Circle: Q=5 mm", "Circle: finished 0 x 0 mm"])(
  "warns about the shape %j",
  (text) => {
    expect(
      importContent(`Name;Length;Width;Qty;Shape\nTop;600;600;1;${text}`)
        .noticeKinds,
    ).toEqual(["unreadShapes"]);
  },
);

it.each(["=A1", "-Side", "＋Shelf"])(
  "removes the apostrophe that an export puts before the name %j",
  (name) => {
    expect(importContent(`${HEADER}\n'${name};720;560;1`).parts[0].name).toBe(
      name,
    );
  },
);
