import type { SourceUnit } from "../importSettings";
import { indexPhrases, type Translations } from "./phrases";

/** Single words that narrow a heading down. */
const QUALIFIER_WORDS = {
  cut: {
    en: "cut, cutting, raw, rough",
    de: "Zuschnitt, roh",
    fr: "débit, brut, brute, coupe",
    es: "corte, bruto, bruta",
    it: "taglio, grezza, grezzo",
    nl: "zaag, ruw, ruwe",
    pl: "cięcia, brutto",
    ru: "заготовки, заготовка, распила, пильная",
  },
  finished: {
    en: "finished, finish, final, net, overall",
    de: "fertig, netto",
    fr: "fini, finie, finale, capable",
    es: "acabado, acabada, terminado, neto",
    it: "finita, finito",
    nl: "afgewerkt",
    pl: "gotowa",
    ru: "готовая, чистовая",
  },
  top: {
    en: "top, front",
    de: "oben, vorne, vorn",
    fr: "haut, avant",
    es: "superior, arriba, frente",
    it: "superiore, sopra, davanti",
    nl: "boven, voor",
    pl: "góra, przód",
    ru: "верх, сверху, спереди",
  },
  bottom: {
    en: "bottom, back, rear",
    de: "unten, hinten",
    fr: "bas, arrière",
    es: "inferior, abajo, atrás",
    it: "inferiore, sotto, dietro",
    nl: "onder, achter",
    pl: "dół, tył",
    ru: "низ, снизу, сзади",
  },
  left: {
    en: "left",
    de: "links",
    fr: "gauche",
    es: "izquierdo, izquierda",
    it: "sinistro, sinistra",
    pt: "esquerdo, esquerda",
    pl: "lewa, lewo",
    ru: "лево, слева",
  },
  right: {
    en: "right",
    de: "rechts",
    fr: "droit, droite",
    es: "derecho, derecha",
    it: "destro, destra",
    pt: "direito, direita",
    pl: "prawa, prawo",
    ru: "право, справа",
  },
  short: {
    en: "short",
    de: "kurz, kurze",
    fr: "court",
    es: "corto",
    pt: "curto",
    nl: "kort, korte",
    pl: "krótka",
    ru: "короткая",
  },
  total: {
    en: "total, totals, subtotal, sum",
    de: "Summe, gesamt, Zwischensumme",
    fr: "somme, totaux",
    es: "suma",
    it: "totale, somma",
    pt: "soma",
    nl: "totaal",
    pl: "razem, łącznie",
    ru: "итого, всего, сумма, общая",
  },
  /** Marks a number that is not about the part itself, as in "Sheet length". */
  unrelated: {
    en: "sheet, sheets, stock, area, price, cost, weight, hole, holes, groove, grooving, cabinet, opening",
    de: "Platte, Fläche, Preis, Nut",
    fr: "surface, prix, rainure",
    es: "precio, ranura",
    it: "prezzo, superficie",
    pt: "preço",
    nl: "prijs, oppervlakte",
    pl: "cena, powierzchnia",
    ru: "листа, цена, площадь, паз",
  },
} satisfies Record<string, Translations>;

export type Qualifier = keyof typeof QUALIFIER_WORDS;

export const QUALIFIERS_BY_WORD = indexPhrases(QUALIFIER_WORDS);

export const UNITS_BY_WORD = indexPhrases<SourceUnit>({
  mm: {
    en: "mm, millimetres, millimeters",
    de: "Millimeter",
    es: "milímetros",
    it: "millimetri",
    ru: "мм",
  },
  cm: {
    en: "cm, centimetres, centimeters",
    de: "Zentimeter",
    es: "centímetros",
    it: "centimetri",
    nl: "centimeter",
    ru: "см",
  },
  m: {
    en: "m, metres, meters",
    de: "Meter",
    es: "metros",
    it: "metri",
    ru: "м",
  },
  in: {
    en: "in, inch, inches",
    de: "Zoll",
    fr: "pouces",
    es: "pulgadas, pulg",
    it: "pollici",
    pt: "polegadas",
    pl: "cale",
    ru: "дюймы",
  },
  ft: { en: "ft, feet" },
});
