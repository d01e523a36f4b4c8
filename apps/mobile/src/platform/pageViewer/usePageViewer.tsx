import { type ReactElement, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { WebView } from "react-native-webview";
import { ErrorState } from "@/components/ErrorState";
import { FullScreenDialog } from "@/components/FullScreenDialog";
import { useThemeColors } from "@/lib/theme";
import type { PageViewer } from "./types";

const COVER_CLASS_NAME = "absolute inset-0 justify-center bg-background";

function StaticPage({
  url,
  label,
}: {
  url: string;
  label: string;
}): ReactElement {
  const { gray } = useThemeColors();
  const webViewRef = useRef<WebView>(null);

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={label}
      source={{ uri: url }}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      startInLoadingState
      renderLoading={() => (
        <View className={COVER_CLASS_NAME}>
          <ActivityIndicator color={gray[10]} />
        </View>
      )}
      renderError={() => (
        <View className={COVER_CLASS_NAME}>
          <ErrorState
            title="Couldn’t open the page"
            message="Check your connection."
            onRetry={() => webViewRef.current?.reload()}
          />
        </View>
      )}
    />
  );
}

/** Shows pages that need no scripts inside the app, under `title`. */
export function usePageViewer(title: string): PageViewer {
  const [url, setUrl] = useState<string | null>(null);

  return {
    openPage: setUrl,
    viewer: url !== null && (
      <FullScreenDialog title={title} onClose={() => setUrl(null)}>
        <StaticPage url={url} label={`${title} content`} />
      </FullScreenDialog>
    ),
  };
}
