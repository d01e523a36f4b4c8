import { splitMixedNumber } from "@sheetwright/core/units/splitMixedNumber";
import type { ReactNode } from "react";
import { Text } from "./Text";

/** The font size of a fraction, relative to that of its whole number. */
export const FRACTION_SCALE = 0.77;

interface MixedNumberProps {
  text: string;
  /** The font size of the enclosing Text. */
  fontSize: number;
}

/** The content of a Text. The smaller fraction keeps `11 1/4` from reading as `111/4`. */
export function MixedNumber({ text, fontSize }: MixedNumberProps): ReactNode {
  const { whole, fraction } = splitMixedNumber(text);
  if (fraction === "") return text;

  return (
    <>
      {whole}
      <Text style={{ fontSize: fontSize * FRACTION_SCALE }}>{fraction}</Text>
    </>
  );
}
