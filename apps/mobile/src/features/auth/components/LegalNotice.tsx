import type { ReactElement } from "react";
import { ExternalLink } from "@/components/ExternalLink";
import { Text } from "@/components/Text";
import { useDependencies } from "@/dependencies";

export function LegalNotice(): ReactElement | null {
  const { termsUrl, privacyUrl } = useDependencies();
  if (!termsUrl && !privacyUrl) return null;

  return (
    <Text variant="caption" className="text-gray-10 text-center">
      By continuing you accept the{" "}
      {termsUrl ? <ExternalLink label="Terms" url={termsUrl} /> : null}
      {termsUrl && privacyUrl ? " and " : null}
      {privacyUrl ? (
        <ExternalLink label="Privacy Policy" url={privacyUrl} />
      ) : null}
      .
    </Text>
  );
}
