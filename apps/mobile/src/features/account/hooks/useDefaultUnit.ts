import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { useSession } from "@/features/auth/hooks/useSession";
import { getDeviceLengthUnit } from "@/lib/deviceLocale";

/** Returns the unit of new projects; the device's until one is chosen. */
export function useDefaultUnit(): LengthUnit {
  const session = useSession();
  const chosenUnit =
    session?.kind === "guest"
      ? session.defaultUnit
      : session?.account.user.defaultUnit;
  return chosenUnit ?? getDeviceLengthUnit();
}
