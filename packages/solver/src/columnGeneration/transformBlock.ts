import { getCrossDimension } from "../packing/cutTree";
import { type Block, createPartBlock, joinBlocks } from "../patterns/block";
import type { FootprintTable } from "../problem/problem";

/** Returns `block` turned by 90°, or null when one of its parts may not turn. */
export function rotateBlock(
  block: Block,
  footprints: FootprintTable,
  values: Float64Array,
): Block | null {
  if (block.partType !== null) {
    const footprint = footprints.byPartType[block.partType.index].find(
      ({ width }) => width === block.height,
    );
    return footprint ? createPartBlock(footprint, values) : null;
  }
  const first = rotateBlock(block.first, footprints, values);
  const second = first && rotateBlock(block.second, footprints, values);
  return (
    first &&
    second &&
    joinBlocks(getCrossDimension(block.dimension), first, second)
  );
}

/** Returns `block` without the parts that are worth less than `minValuePerArea`, or null when none remains. */
export function dropCheapParts(
  block: Block,
  minValuePerArea: number,
): Block | null {
  if (block.partType !== null)
    return block.value < minValuePerArea * block.partType.area ? null : block;
  const first = dropCheapParts(block.first, minValuePerArea);
  const second = dropCheapParts(block.second, minValuePerArea);
  if (first === null || second === null) return first ?? second;
  return first === block.first && second === block.second
    ? block
    : joinBlocks(block.dimension, first, second);
}
