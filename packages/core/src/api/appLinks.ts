export const APP_URL_SCHEME = "sheetwright";

/** The website paths that open the app when it is installed. An invitation link is `/invite/<token>`. */
export const APP_LINK_PATHS = {
  invitation: "/invite",
  label: "/label",
} as const;
