export interface PageTitleProps {
  /** Precedes the app's name. */
  title?: string;
}

/** Only the website has a page title. */
export function PageTitle(_props: PageTitleProps): null {
  return null;
}
