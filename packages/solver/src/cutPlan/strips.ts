import {
  type Axis,
  type Box,
  getCrossAxis,
  type Interval,
} from "../geometry/box";
import { hasGap } from "./sheetPlan";

/** A region that no cut may cross: a part, or an offcut that must stay whole. */
export interface Block {
  box: Box;
  /** Null for an offcut. */
  placementIndex: number | null;
}

/** A group of blocks, with its tight bounds on the cut axis and on the cross axis. */
export interface Strip {
  start: number;
  end: number;
  crossStart: number;
  crossEnd: number;
  blocks: Block[];
}

export function createPartBlocks(partBoxes: readonly Box[]): Block[] {
  return partBoxes.map((box, placementIndex) => ({ box, placementIndex }));
}

/** Splits `blocks` at every position on `axis` that no block crosses. */
export function findStrips(blocks: readonly Block[], axis: Axis): Strip[] {
  const crossAxis = getCrossAxis(axis);
  const sortedBlocks = [...blocks].sort(
    (first, second) => first.box[axis].start - second.box[axis].start,
  );
  const strips: Strip[] = [];
  let strip: Strip | undefined;
  for (const block of sortedBlocks) {
    const { start, end } = block.box[axis];
    const { start: crossStart, end: crossEnd } = block.box[crossAxis];
    if (strip && start < strip.end) {
      strip.end = Math.max(strip.end, end);
      strip.crossStart = Math.min(strip.crossStart, crossStart);
      strip.crossEnd = Math.max(strip.crossEnd, crossEnd);
      strip.blocks.push(block);
    } else {
      strip = { start, end, crossStart, crossEnd, blocks: [block] };
      strips.push(strip);
    }
  }
  return strips;
}

/** Extends `strip` in place over `nextStrip`, on the cut axis only. */
export function appendStrip(strip: Strip, nextStrip: Strip): void {
  strip.end = nextStrip.end;
  for (const block of nextStrip.blocks) strip.blocks.push(block);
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
    const hasMargin =
      hasGap(crossInterval.start, strip.crossStart) ||
      hasGap(strip.crossEnd, crossInterval.end);
    if (
      hasMargin &&
      previous?.crossStart === strip.crossStart &&
      previous.crossEnd === strip.crossEnd
    ) {
      appendStrip(previous, strip);
    } else {
      mergedStrips.push(strip);
    }
  }
  return mergedStrips;
}
