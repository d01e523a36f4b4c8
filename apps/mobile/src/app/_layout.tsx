import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { RecoveryScreen } from "@/features/navigation/components/RecoveryScreen";
import { RootNavigator } from "@/features/navigation/components/RootNavigator";

export const ErrorBoundary = RecoveryScreen;

export default function RootLayout(): ReactElement {
  const [queryClient] = useState(() => new QueryClient());

  return (
    <QueryClientProvider client={queryClient}>
      <RootNavigator />
    </QueryClientProvider>
  );
}
