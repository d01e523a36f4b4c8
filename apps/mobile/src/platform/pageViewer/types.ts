import type { ReactNode } from "react";

export interface PageViewer {
  openPage: (url: string) => void;
  /** The open page, which the caller renders. */
  viewer: ReactNode;
}
