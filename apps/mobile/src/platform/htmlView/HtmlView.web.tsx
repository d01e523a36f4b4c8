import type { ReactElement } from "react";
import type { HtmlViewProps } from "./types";

/** The frame is transparent only while its color scheme equals its document's. */
const FRAME_STYLE = { flex: 1, border: 0, colorScheme: "light" };

export function HtmlView({ html, label }: HtmlViewProps): ReactElement {
  // The document loads its fonts from the app's origin.
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={FRAME_STYLE}
    />
  );
}
