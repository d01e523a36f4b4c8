import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { UnitSwitch } from "@/components/UnitSwitch";
import { updateDefaultUnit } from "@/features/account/actions/updateSettings";
import { useDefaultUnit } from "@/features/auth/hooks/useDefaultUnit";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { runUserAction } from "@/lib/runUserAction";

export function DefaultUnitRow(): ReactElement {
  const sessionStore = useSessionStore();
  const defaultUnit = useDefaultUnit();
  const update = useMutation({
    mutationFn: (unit: LengthUnit) => updateDefaultUnit(sessionStore, unit),
    // Sends quick successive choices in order.
    scope: { id: "defaultUnit" },
  });

  return (
    <ListRow
      title="Units"
      trailing={
        <UnitSwitch
          value={update.isPending ? update.variables : defaultUnit}
          onChange={(unit) => runUserAction(() => update.mutateAsync(unit))}
        />
      }
    />
  );
}
