import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { runUserAction } from "@/lib/runUserAction";
import { Text } from "./Text";

interface ExternalLinkProps {
  label: string;
  url: string;
}

/** A link inside a Text that opens `url` in the browser. */
export function ExternalLink({ label, url }: ExternalLinkProps): ReactElement {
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
