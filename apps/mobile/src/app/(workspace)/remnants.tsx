import { lengthUnitSchema } from "@sheetwright/core/records/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { DrawerButton } from "@/components/DrawerButton";
import { useDefaultUnit } from "@/features/auth/hooks/useDefaultUnit";
import { RemnantsScreen } from "@/features/remnants/components/RemnantsScreen";

/** A project opens the library with its own `unit`; the drawer opens it without one. */
export default function RemnantsRoute(): ReactElement {
  const projectUnit = lengthUnitSchema.safeParse(
    useLocalSearchParams().unit,
  ).data;
  const defaultUnit = useDefaultUnit();
  return (
    <RemnantsScreen
      unit={projectUnit ?? defaultUnit}
      navigationButton={projectUnit ? <BackButton /> : <DrawerButton />}
    />
  );
}
