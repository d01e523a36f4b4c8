import { indexPhrases, splitWords, type Translations } from "./phrases";

/** The values of grain, rotation, banding and "enabled" cells, and the titles of a list of sheets. */
const VALUE_WORDS = {
  yes: {
    en: "yes, y, true, 1, x, on",
    de: "ja, j, wahr",
    fr: "oui, o, vrai",
    es: "sí, s, verdadero",
    it: "vero",
    pt: "sim, verdadeiro",
    nl: "waar",
    pl: "tak, t, prawda",
    ru: "да, д, истина, есть",
  },
  no: {
    en: "no, n, false, f, 0, off, none, n/a, na, no grain",
    de: "nein, falsch, ohne, keine",
    fr: "non, faux, sans, aucun",
    es: "falso, sin, sin veta, ninguno, ninguna",
    it: "senza, nessuno, nessuna",
    pt: "não, sem, nenhum",
    nl: "nee, onwaar, geen",
    pl: "nie, fałsz, brak, bez",
    ru: "нет, н, ложь, без",
  },
  any: {
    en: "any, either, free, ignore, no preference, doesn’t matter",
    de: "egal, beliebig",
    fr: "indifférent, libre",
    es: "indiferente",
    it: "libera",
    pt: "livre",
    nl: "vrij",
    pl: "dowolnie",
    ru: "любая",
  },
  lengthwise: {
    en: "l, length, lengthwise, long, along, locked, fixed",
    de: "längs, Länge",
    fr: "longueur",
    es: "largo, longitudinal",
    it: "lunghezza",
    pt: "comprimento",
    nl: "lengte",
    pl: "wzdłuż",
    ru: "вдоль, по длине",
  },
  crosswise: {
    en: "w, width, widthwise, crosswise, cross, across",
    de: "quer, Breite",
    fr: "largeur, travers",
    es: "ancho, transversal",
    it: "larghezza, trasversale",
    pt: "largura",
    nl: "breedte, dwars",
    pl: "w poprzek",
    ru: "поперёк, по ширине",
  },
  stockList: {
    en: "stock, stock sheets, sheet stock, sheets, materials, inventory",
    de: "Lager, Rohplatten, Materialien",
    fr: "matériaux",
    es: "tableros, materiales",
    it: "magazzino, materiali",
    pt: "estoque, chapas, materiais",
    nl: "voorraad, materialen",
    pl: "magazyn, materiały",
    ru: "склад, листы, материалы",
  },
  allEdges: {
    en: "4, all, all round, all around, all edges, all sides, 4 sides, 4 edges",
    de: "alle, rundum, ringsum, umlaufend",
    fr: "tous, 4 côtés",
    es: "todos, 4 lados",
    it: "tutti, 4 lati",
    nl: "rondom",
    pl: "dookoła, wszystkie",
    ru: "все, по периметру, вкруг",
  },
} satisfies Record<string, Translations>;

export type Keyword = keyof typeof VALUE_WORDS | "blank" | "unknown";

const KEYWORDS_BY_PHRASE = indexPhrases(VALUE_WORDS);
const CHECK_MARK_PATTERN = /[+*✓✔☑✅]/;
const ZERO_DECIMALS_PATTERN = /[.,]0+$/;

/** Text without a letter, digit or check mark, such as a dash, is blank. */
export function parseKeyword(text: string): Keyword {
  const phrase = splitWords(text.replace(ZERO_DECIMALS_PATTERN, "")).join(" ");
  if (phrase === "") return CHECK_MARK_PATTERN.test(text) ? "yes" : "blank";
  return KEYWORDS_BY_PHRASE.get(phrase) ?? "unknown";
}
