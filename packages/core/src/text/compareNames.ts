// `localeCompare` constructs a collator on every call, which on Hermes is a call into the platform.
const NAME_COLLATOR = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: "base",
});

/** Compares for the device's locale, ignoring case and accents. `Ply 9` precedes `Ply 18`. */
export function compareNames(first: string, second: string): number {
  return NAME_COLLATOR.compare(first, second);
}
