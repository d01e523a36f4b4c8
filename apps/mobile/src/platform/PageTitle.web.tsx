import Head from "expo-router/head";
import type { ReactElement } from "react";
import type { PageTitleProps } from "./PageTitle";

/** Names the browser's tab while its screen is focused. The last one mounted takes precedence. */
export function PageTitle({ title }: PageTitleProps): ReactElement {
  return (
    <Head>
      <title>{title ? `${title} · Sheetwright` : "Sheetwright"}</title>
    </Head>
  );
}
