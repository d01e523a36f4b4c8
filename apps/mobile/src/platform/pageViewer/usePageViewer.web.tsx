import type { PageViewer } from "./types";

/** Opens pages in a new tab. */
export function usePageViewer(): PageViewer {
  return {
    openPage: (url) => window.open(url, "_blank", "noreferrer"),
    viewer: null,
  };
}
