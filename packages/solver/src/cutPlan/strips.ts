import { type Axis, getCrossAxis, type Interval } from "../geometry/box";
import type { Block } from "./blocks";
import { hasGap } from "./sheetPlan";

/** A group of blocks, with its tight bounds on the cut axis and on the cross axis. */
export interface Strip {
  start: number;
  end: number;
  crossStart: number;
  crossEnd: number;
  blocks: Block[];
}

/** Splits `blocks`, which are sorted on `axis`, at every position that no block crosses. */
export function findStrips(blocks: readonly Block[], axis: Axis): Strip[] {
  const crossAxis = getCrossAxis(axis);
  const strips: Strip[] = [];
  let strip: Strip | undefined;
  for (const block of blocks) {
    const { start, end } = block.box[axis];
    const { start: crossStart, end: crossEnd } = block.box[crossAxis];
    if (strip && start < strip.end) {
      if (end > strip.end) strip.end = end;
      if (crossStart < strip.crossStart) strip.crossStart = crossStart;
      if (crossEnd > strip.crossEnd) strip.crossEnd = crossEnd;
      strip.blocks.push(block);
    } else {
      const stripBlocks = [block];
      strip = { start, end, crossStart, crossEnd, blocks: stripBlocks };
      strips.push(strip);
    }
  }
  return strips;
}

/** Returns the index of the last of `strips` that starts at or before `position`. */
function findStripIndex(strips: readonly Strip[], position: number): number {
  let low = 0;
  let high = strips.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if (strips[middle].start <= position) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the blocks of each of `strips` on `axis`, in the order that they have in `blocks`. */
export function partitionBlocks(
  blocks: readonly Block[],
  strips: readonly Strip[],
  axis: Axis,
): (readonly Block[])[] {
  if (strips.length === blocks.length)
    return strips.map((strip) => strip.blocks);
  const groups = strips.map((): Block[] => []);
  let index = 0;
  for (const block of blocks) {
    const { start } = block.box[axis];
    // In a layout with many stages, one strip holds most of the blocks.
    if (start < strips[index].start || start >= strips[index].end)
      index = findStripIndex(strips, start);
    groups[index].push(block);
  }
  return groups;
}

/** Extends `strip` in place over `nextStrip`, on the cut axis only. */
export function appendStrip(strip: Strip, nextStrip: Strip): void {
  strip.end = nextStrip.end;
  for (const block of nextStrip.blocks) strip.blocks.push(block);
}

function hasMargin(strip: Strip, crossInterval: Interval): boolean {
  return (
    hasGap(crossInterval.start, strip.crossStart) ||
    hasGap(strip.crossEnd, crossInterval.end)
  );
}

/**
 * Joins consecutive strips that leave the same margin in `crossInterval`, so that
 * one cut removes that margin from all of them. Reuses the elements of `strips`.
 */
export function mergeAlignedStrips(
  strips: Strip[],
  crossInterval: Interval,
): Strip[] {
  const mergedStrips: Strip[] = [];
  for (const strip of strips) {
    const previous = mergedStrips.at(-1);
    if (
      previous?.crossStart === strip.crossStart &&
      previous.crossEnd === strip.crossEnd &&
      hasMargin(strip, crossInterval)
    ) {
      appendStrip(previous, strip);
    } else {
      mergedStrips.push(strip);
    }
  }
  return mergedStrips;
}
