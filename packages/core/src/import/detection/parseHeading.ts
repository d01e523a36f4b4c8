import type { SourceUnit } from "../importSettings";
import { HEADING_WORDS, type HeadingTopic } from "../vocabulary/headingWords";
import { indexPhrases, splitWords } from "../vocabulary/phrases";
import {
  QUALIFIERS_BY_WORD,
  type Qualifier,
  UNITS_BY_WORD,
} from "../vocabulary/qualifierWords";

const TOPICS_BY_PHRASE = indexPhrases(HEADING_WORDS);
const MAX_HEADING_LENGTH = 100;
const MAX_PHRASE_WORD_COUNT = 4;
const COMPOUND_PREFIXES = [...QUALIFIERS_BY_WORD]
  .filter(([, qualifier]) => qualifier === "cut" || qualifier === "finished")
  .map(([word]) => word);

/** Decides between the topics of one heading: "Edge length" is a band, "Part length" a length. */
const TOPIC_PRECEDENCE: HeadingTopic[] = [
  "band",
  "thickness",
  "length",
  "width",
  "height",
  "depth",
  "grain",
  "rotation",
  "qty",
  "size",
  "material",
  "group",
  "reference",
  "name",
  "description",
];

export interface Heading {
  /** Undefined for an unknown heading. */
  topic: HeadingTopic | undefined;
  /** Every topic that the heading mentions, in order. */
  topics: HeadingTopic[];
  /** True when the heading has nothing but one topic, qualifiers and a unit. */
  isExact: boolean;
  qualifiers: Qualifier[];
  /** The words besides the topics and the unit: "bounding box" in "Bounding box width (mm)". */
  modifier: string;
  /** The number in "Edge length 2". */
  ordinal: number | undefined;
  unit: SourceUnit | undefined;
}

/** Returns the unit that `text` names. "in" counts only as the last word: "Length in mm" is metric. */
export function findNamedUnit(text: string): SourceUnit | undefined {
  const words = splitWords(text.replace(/[([]["″”][)\]]/, " inch"));
  return words
    .filter((word, index) => word !== "in" || index === words.length - 1)
    .map((word) => UNITS_BY_WORD.get(word))
    .find((unit) => unit !== undefined);
}

/** Splits a compound such as "zuschnittlange" into its qualifier and its topic. */
function splitCompound(word: string): string[] {
  const prefix = COMPOUND_PREFIXES.find(
    (candidate) =>
      word.startsWith(candidate) &&
      TOPICS_BY_PHRASE.has(word.slice(candidate.length)),
  );
  return prefix ? [prefix, word.slice(prefix.length)] : [word];
}

/** Returns the longest known phrase at the start of `words`. */
function matchPhrase(
  words: string[],
): { topic: HeadingTopic; wordCount: number } | undefined {
  for (
    let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT);
    wordCount > 0;
    wordCount--
  ) {
    const topic = TOPICS_BY_PHRASE.get(words.slice(0, wordCount).join(" "));
    if (topic) return { topic, wordCount };
  }
  return undefined;
}

function selectTopic(
  topics: HeadingTopic[],
  isExact: boolean,
): HeadingTopic | undefined {
  // "Grain (L/W)" and "Grain along length" mention a size without being one.
  if (isExact || topics[0] === "grain") return topics[0];
  return TOPIC_PRECEDENCE.find((topic) => topics.includes(topic));
}

export function parseHeading(text: string): Heading {
  const headingText = text.slice(0, MAX_HEADING_LENGTH);
  const words = splitWords(headingText).flatMap(splitCompound);
  const topics: HeadingTopic[] = [];
  const spelledTopics: HeadingTopic[] = [];
  const otherWords: string[] = [];
  for (let index = 0; index < words.length;) {
    const match = matchPhrase(words.slice(index));
    if (match) topics.push(match.topic);
    else otherWords.push(words[index]);
    if (match && words[index].length > 1) spelledTopics.push(match.topic);
    index += match?.wordCount ?? 1;
  }

  const isExact =
    new Set(topics).size === 1 &&
    otherWords.every(
      (word) => QUALIFIERS_BY_WORD.has(word) || UNITS_BY_WORD.has(word),
    );
  return {
    // A word outranks an initial: "Material B" is not a width.
    topic: selectTopic(
      spelledTopics.length > 0 ? spelledTopics : topics,
      isExact,
    ),
    topics,
    isExact,
    qualifiers: words.flatMap((word) => QUALIFIERS_BY_WORD.get(word) ?? []),
    modifier: otherWords.filter((word) => !UNITS_BY_WORD.has(word)).join(" "),
    ordinal: words.map(Number).find(Number.isInteger),
    unit: findNamedUnit(headingText),
  };
}
