import type { Rectangle } from "@sheetwright/solver/model/layout";
import type { Primitive } from "../diagram/primitives";
import type { Resumable } from "./resumable";

/** Content that is never split between frames. */
export interface Block {
  height: number;
  draw: (box: Rectangle) => Primitive[];
  /** Omitted at the top of a frame. */
  marginTop?: number;
  /** The space that must remain below the block, so that a heading stays with what follows. */
  minHeightBelow?: number;
  /** Inserted before the block when it moves to a new frame, such as a table's header. */
  continuationHeader?: Block;
}

export interface PageTemplate {
  /** The page's fixed content. */
  primitives: Primitive[];
  /** The regions that blocks fill, in order. At least one. */
  frames: Rectangle[];
}

/** Divides `box` into equal columns. */
export function splitColumns(
  box: Rectangle,
  columnCount: number,
  gap: number,
): Rectangle[] {
  const w = (box.w - gap * (columnCount - 1)) / columnCount;
  return Array.from({ length: columnCount }, (_, index) => ({
    ...box,
    x: box.x + index * (w + gap),
    w,
  }));
}

/** Stacks `blocks` in the frames of as many pages as they need, and at least one. */
export function* paginateBlocks(
  blocks: readonly Block[],
  firstPage: PageTemplate,
  followingPages: PageTemplate,
): Resumable<Primitive[][]> {
  const pages: Primitive[][] = [];
  let unusedFrames: Rectangle[] = [];

  function takeFrame(): Rectangle {
    if (unusedFrames.length === 0) {
      const template = pages.length === 0 ? firstPage : followingPages;
      pages.push([...template.primitives]);
      unusedFrames = template.frames;
    }
    const [nextFrame] = unusedFrames;
    unusedFrames = unusedFrames.slice(1);
    return nextFrame;
  }

  let frame = takeFrame();
  let usedHeight = 0;

  function appendBlock({ height, draw }: Block): void {
    pages[pages.length - 1].push(
      ...draw({ x: frame.x, y: frame.y + usedHeight, w: frame.w, h: height }),
    );
    usedHeight += height;
  }

  for (const [index, block] of blocks.entries()) {
    const {
      height,
      marginTop = 0,
      minHeightBelow = 0,
      continuationHeader,
    } = block;
    if (usedHeight > 0) usedHeight += marginTop;
    if (usedHeight + height + minHeightBelow > frame.h) {
      yield index / blocks.length;
      frame = takeFrame();
      usedHeight = 0;
      if (continuationHeader) appendBlock(continuationHeader);
    }
    appendBlock(block);
  }
  return pages;
}
