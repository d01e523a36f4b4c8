import { describe, expect, it } from "vitest";
import { assignColumn } from "./assignColumn";
import { replaceSideUnit } from "./importSettings";
import { createXlsx, importContent, readFixture } from "./test/importSteps";
import { HEADING_WORDS } from "./vocabulary/headingWords";
import { indexPhrases } from "./vocabulary/phrases";

describe("headings", () => {
  it.each([
    [
      "English",
      "Cabinet;Qty;Part;Width;Length;Thickness;Material;Grain;Can rotate",
    ],
    [
      "German",
      "Schrank;Stück;Bauteil;Breite;Länge;Stärke;Werkstoff;Maserung;Drehbar",
    ],
    [
      "French",
      "Meuble;Qté;Pièce;Largeur;Longueur;Ép.;Matériau;Sens du fil;Pivoter",
    ],
    [
      "Spanish",
      "Mueble;Nº piezas;Nombre;Ancho;Largo (veta);Grosor;Tablero;Veta;Girar",
    ],
    [
      "Italian",
      "Mobile;Q.tà;Descrizione;Largh.;Lungh.;Sp.;Materiale;Venatura;Rotazione",
    ],
    [
      "Portuguese",
      "Módulo;Qtde;Peça;Largura;Comprimento;Espessura;Chapa;Veio;Rotação",
    ],
    [
      "Dutch",
      "Kast;Aantal;Omschrijving;Breedte;Lengte;Dikte;Materiaal;Nerf;Draaien",
    ],
    [
      "Polish",
      "Szafka;Ilość;Nazwa;Szerokość;Długość;Grubość;Płyta;Słoje;Obrót",
    ],
    [
      "Russian",
      "Изделие;Кол-во;Деталь;Ширина;Длина;Толщина;Материал;Текстура;Поворот",
    ],
    [
      "identifiers",
      "GROUP;part_count;partName;widthMm;lengthMm;thickness_mm;MaterialName;grainLocked;rotationAllowed",
    ],
  ])("maps the columns in %s", (_language, header) => {
    const { parts } = importContent(
      `${header}\nSink;2;Side;560;720;18;Oak;1;0`,
    );

    expect(parts).toMatchObject([
      {
        groupName: "Sink",
        qty: 2,
        name: "Side",
        widthMm: 560,
        lengthMm: 720,
        thicknessMm: 18,
        material: "Oak",
        grainLocked: true,
        rotationAllowed: false,
      },
    ]);
  });

  it("lists no phrase under two topics", () => {
    const phrases = Object.values(HEADING_WORDS).flatMap((translations) => [
      ...indexPhrases({ translations }).keys(),
    ]);

    expect(
      phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index),
    ).toEqual([]);
  });

  it.each([
    [
      "a perimeter",
      "Cutting Length-Outer,Box Length,Box Width,QTY.\n2560,720,560,2",
    ],
    [
      "the sheet's size",
      "Sheet length,Sheet width,Part length,Part width,Qty\n2440,1220,720,560,2",
    ],
    ["a total length", "Total length,Length,Width,Qty\n1440,720,560,2"],
    ["an unrelated height", "Length,Width,Handle height,Qty\n720,560,650,2"],
    ["a row number", "No.,Length,Width,Pcs\n7,720,560,2"],
    [
      "a title block",
      "Name,Harlow,Room,Kitchen,Material,Oak\nL,W,Qty\n720,560,2",
    ],
    [
      "a list of sheets",
      "Stock\nMaterial,Length,Width,Qty\nOak,2440,1220,5\nParts\nLength,Width,Qty\n720,560,2",
    ],
  ])("is not misled by %s", (_description, text) => {
    expect(importContent(text).sizes).toEqual([[720, 560, 2]]);
  });

  it.each([
    ["one size column", "Size,Qty\n720 x 560,2"],
    ["one size column with a trailing unit", "Size,Qty\n72×56 cm,2"],
    ["French initials", "L;l;Qté\n720;560;2"],
    [
      "a header of two rows",
      "Part,Size (cm),,Qty\n,Length,Width,\nSide,72,56,2",
    ],
    ["no header", "Side\t720\t560\t2"],
    ["no header and the quantity first", "2\t720\t560\tSide"],
    ["no header and a thickness before the quantity", "Side,720,560,18,2"],
    [
      "headings in an unknown language",
      "Benämning;Längd;Bredd;Tjocklek;Antal\nSida;720;560;16;2",
    ],
  ])("reads a list with %s", (_description, text) => {
    expect(importContent(text)).toMatchObject({
      sizes: [[720, 560, 2]],
      issues: [],
    });
  });

  it("keeps a strip that is narrower than its thickness", () => {
    expect(importContent("L;B;D\n720;15;19").parts).toMatchObject([
      { widthMm: 15, thicknessMm: 19 },
    ]);
  });

  it("takes the smallest axis of each box as its thickness", () => {
    const { parts } = importContent(
      "LenX,LenY,LenZ\n18,560,720\n564,500,18\n600,6,720",
    );

    expect(parts.map((part) => part.thicknessMm)).toEqual([18, 18, 6]);
  });

  it.each([
    ["Zuschnittlänge,Zuschnittbreite", "cut"],
    ["Finished length,Finished width", "finished"],
    ["Length,Width", "unspecified"],
  ])("records the size kind of %s", (header, sizeKind) => {
    expect(importContent(`${header}\n720,560`).parts).toMatchObject([
      { sizeKind },
    ]);
  });
});

describe("units", () => {
  it.each([
    ["each heading", "Length (m),Width in cm\n1.2,60", "in", [1200, 600, 1]],
    [
      "a row below the header",
      "Length,Width\ncm,cm\n120,60",
      "mm",
      [1200, 600, 1],
    ],
    [
      "a note above the header",
      "All sizes in cm\nLength,Width\n120,60",
      "mm",
      [1200, 600, 1],
    ],
    ["a unit column", "Length,Width,Unit\n120,60,cm", "mm", [1200, 600, 1]],
    ["fractions", "Length,Width\n24 1/2,12", "mm", [622.3, 304.8, 1]],
    [
      "a column of fractions",
      "Length,,Width,\n24,1/2,12,",
      "mm",
      [622.3, 304.8, 1],
    ],
    [
      "columns of feet and inches",
      "Length (ft),Length (in),Width (in)\n6,3,24",
      "mm",
      [1905, 609.6, 1],
    ],
    ["the project", "Length,Width\n24,12", "in", [609.6, 304.8, 1]],
    [
      "values too large for inches",
      "Length,Width\n720,300",
      "in",
      [720, 300, 1],
    ],
    ["values below 1", "Length;Width\n1,2;0,85", "mm", [1200, 850, 1]],
  ] as const)(
    "takes the unit from %s",
    (_source, text, projectUnit, expectedSize) => {
      expect(importContent(text, projectUnit).sizes).toEqual([expectedSize]);
    },
  );

  it("reads an unlabelled thickness of 18 as mm in a list in cm", () => {
    expect(
      importContent("Length,Width,Thickness\n72,56,18", "cm").parts,
    ).toMatchObject([{ thicknessMm: 18 }]);
  });

  it.each([
    ["cm", "mm"],
    ["in", "in"],
  ] as const)(
    "switching the sides to %s gives a thickness in %s",
    (unit, expectedUnit) => {
      const { settings } = importContent("Length,Width,Thickness\n720,560,18");

      expect(replaceSideUnit(settings, unit).thickness).toBe(expectedUnit);
    },
  );
});

describe("worksheets", () => {
  it("prefers the part list to a longer list of sheets", () => {
    const header = ["Length", "Width"];
    const workbook = createXlsx({
      Stock: [header, [2440, 1220], [2800, 2070]],
      Kitchen: [header, [720, 560]],
    });

    expect(importContent(workbook).sizes).toEqual([[720, 560, 1]]);
  });
});

describe("assignColumn", () => {
  it("swaps with the field that had the column", () => {
    const { workbook, settings } = importContent("Length,Width\n720,560");

    expect(assignColumn(workbook, settings, "length", 1).columns).toMatchObject(
      { length: 1, width: 0 },
    );
  });

  it("takes the unit of the new heading", () => {
    const { workbook, settings } = importContent(
      "Length,Width,Span (cm)\n720,560,90",
    );

    expect(assignColumn(workbook, settings, "length", 2).units).toMatchObject({
      length: "cm",
      width: "mm",
    });
  });

  it("takes the size kind of the new heading", () => {
    const { workbook, settings } = importContent(
      readFixture("01-opencutlist-en.csv"),
    );

    expect([
      settings.sizeKind,
      assignColumn(workbook, settings, "length", 6).sizeKind,
    ]).toEqual(["cut", "unspecified"]);
  });
});
