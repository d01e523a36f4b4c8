import fc from "fast-check";

const intervalArbitrary = fc
  .tuple(fc.nat(20), fc.integer({ min: 1, max: 8 }))
  .map(([start, length]) => ({ start, end: start + length }));

/** The range is small, so that boxes often touch, align and overlap. */
export const boxArbitrary = fc.record({
  x: intervalArbitrary,
  y: intervalArbitrary,
});
