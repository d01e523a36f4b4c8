import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CodeScreen } from "@/features/auth/components/CodeScreen";

export default function CodeRoute(): ReactElement {
  const { email, linkToken } = useLocalSearchParams<{
    email?: string;
    linkToken?: string;
  }>();
  if (!email) return <Redirect href="/sign-in/email" />;
  return <CodeScreen email={email} linkToken={linkToken} />;
}
