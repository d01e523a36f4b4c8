import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { getDeviceLengthUnit } from "@/lib/deviceLocale";
import { useSession } from "./useSession";

/** Returns the unit of new projects; the device's until one is chosen. */
export function useDefaultUnit(): LengthUnit {
  const session = useSession();
  const chosenUnit =
    session?.kind === "guest"
      ? session.defaultUnit
      : session?.account.user.defaultUnit;
  return chosenUnit ?? getDeviceLengthUnit();
}
