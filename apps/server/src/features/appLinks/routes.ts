import { APP_LINK_PATHS } from "@sheetwright/core/api/appLinks";
import { createRouter } from "../../http/router";

/** The association files that let iOS and Android open this server's links in the app. */
export const appLinkRoutes = createRouter();

appLinkRoutes.get("/.well-known/apple-app-site-association", (context) => {
  const appIDs = context.var.dependencies.config.IOS_APP_IDS;
  if (appIDs.length === 0) return context.notFound();

  const components = Object.values(APP_LINK_PATHS).map((path) => ({
    "/": `${path}/*`,
  }));
  return context.json({ applinks: { details: [{ appIDs, components }] } });
});

appLinkRoutes.get("/.well-known/assetlinks.json", (context) => {
  const { config } = context.var.dependencies;
  if (config.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0)
    return context.notFound();

  return context.json([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: config.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ]);
});
