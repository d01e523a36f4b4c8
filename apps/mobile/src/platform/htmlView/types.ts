export interface HtmlViewProps {
  /** A static document. Its scripts do not run. */
  html: string;
  /** The name that screen readers announce. */
  label: string;
}
