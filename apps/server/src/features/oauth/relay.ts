import { APP_URL_SCHEME } from "@sheetwright/core/api/appLinks";
import {
  getOAuthReturnUrl,
  OAUTH_RETURN_PATH,
} from "@sheetwright/core/api/oauth";
import { nameSchema } from "@sheetwright/core/records/fields";
import { z } from "zod";
import { listWebsiteOrigins, type ServerConfig } from "../../config";
import { ApiError } from "../../http/apiError";

/** The form that a provider posts to the relay. */
export const providerResponseSchema = z.object({
  state: z.string(),
  id_token: z.string().optional(),
  error: z.string().optional(),
  /** JSON that Apple sends on the first sign-in only. Its ID tokens carry no name. */
  user: z.string().optional(),
});

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string(), lastName: z.string() }),
});

/** Returns undefined when `userJson` holds no usable name. */
function parseAppleName(userJson: string): string | undefined {
  try {
    const { name } = appleUserSchema.parse(JSON.parse(userJson));
    return nameSchema.parse(`${name.firstName} ${name.lastName}`);
  } catch {
    return undefined;
  }
}

function listReturnUrls(config: ServerConfig): string[] {
  return [
    `${APP_URL_SCHEME}://${OAUTH_RETURN_PATH}`,
    ...listWebsiteOrigins(config).map(
      (origin) => `${origin}/${OAUTH_RETURN_PATH}`,
    ),
  ];
}

/** Returns the app's URL with the response in its fragment, which browsers send to no server. */
export function buildRelayUrl(
  config: ServerConfig,
  { state, id_token, error, user }: z.infer<typeof providerResponseSchema>,
): string {
  const returnUrl = getOAuthReturnUrl(state);
  if (!listReturnUrls(config).includes(returnUrl)) {
    throw new ApiError(
      "invalid_request",
      "This sign-in didn’t start in Sheetwright. Open the app and try again.",
      { field: "state" },
    );
  }

  const parameters = new URLSearchParams({ state });
  const name = user && parseAppleName(user);
  if (id_token) parameters.set("id_token", id_token);
  if (name) parameters.set("name", name);
  if (error) parameters.set("error", error);
  return `${returnUrl}#${parameters}`;
}
