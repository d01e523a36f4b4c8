import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { Text } from "@/components/Text";
import { useDependencies } from "@/dependencies";
import { runUserAction } from "@/lib/runUserAction";

function LegalLink({
  label,
  url,
}: {
  label: string;
  url: string;
}): ReactElement {
  return (
    <Text
      role="link"
      className="underline"
      onPress={() => runUserAction(() => openBrowserAsync(url))}
    >
      {label}
    </Text>
  );
}

export function LegalNotice(): ReactElement | null {
  const { termsUrl, privacyUrl } = useDependencies();
  if (!termsUrl && !privacyUrl) return null;

  return (
    <Text variant="caption" className="text-gray-10 text-center">
      By continuing you accept the{" "}
      {termsUrl ? <LegalLink label="Terms" url={termsUrl} /> : null}
      {termsUrl && privacyUrl ? " and " : null}
      {privacyUrl ? (
        <LegalLink label="Privacy Policy" url={privacyUrl} />
      ) : null}
      .
    </Text>
  );
}
