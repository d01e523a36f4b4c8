import { type ReactElement, type ReactNode, use } from "react";
import {
  FormProvider,
  type UseFormReturn,
  useFormContext,
} from "react-hook-form";
import { RecordStoreContext } from "@/records/recordStoreContext";

/**
 * Wraps `children` in the caller's values of the contexts that are provided below OverlayHost.
 * Add a context here before an overlay's content reads it.
 */
export function useBridgedContent(children: ReactNode): ReactElement {
  const recordStore = use(RecordStoreContext);
  const form: UseFormReturn | null = useFormContext();

  return (
    <RecordStoreContext value={recordStore}>
      {form ? <FormProvider {...form}>{children}</FormProvider> : children}
    </RecordStoreContext>
  );
}
