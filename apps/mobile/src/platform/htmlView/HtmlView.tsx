import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import type { HtmlViewProps } from "./types";

export function HtmlView({ html, label }: HtmlViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={["*"]}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      style={{ backgroundColor: "transparent" }}
    />
  );
}
