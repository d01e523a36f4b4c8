import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { SessionProvider } from "@/features/auth/components/SessionProvider";
import { SessionRecordsProvider } from "@/features/auth/components/SessionRecordsProvider";
import { RecoveryScreen } from "@/features/navigation/components/RecoveryScreen";
import { RootNavigator } from "@/features/navigation/components/RootNavigator";
import { PlansProvider } from "@/features/plans/components/PlansProvider";
import { createQueryClient } from "@/lib/queryClient";

export const ErrorBoundary = RecoveryScreen;

export default function RootLayout(): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionProvider>
        <SessionRecordsProvider>
          <PlansProvider>
            <RootNavigator />
          </PlansProvider>
        </SessionRecordsProvider>
      </SessionProvider>
    </QueryClientProvider>
  );
}
