import { createHash } from "node:crypto";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import { FakeServer, USER_TOKEN } from "@sheetwright/core/test/fakeServer";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { setItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { redirectSystemPath } from "@/app/+native-intent";
import { getSignInRoute } from "@/features/auth/signInRoutes";
import { tokenStore } from "@/platform/tokenStore";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import {
  advanceTime,
  findHeading,
  suppressNextWarning,
} from "@/test/screenSteps";
import { EMAIL, enterCode, submitEmail } from "./test/signInSteps";

jest.mock("expo-secure-store");
jest.mock("expo-web-browser");
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  makeRedirectUri: ({ native }) => native,
}));

const CODE_URL = `/sign-in/code?email=${EMAIL}`;
const GOOGLE = {
  id: "google",
  authorizationEndpoint: "https://google.example/authorize",
  clientId: "client",
  redirectUri: "https://sheetwright.example/auth/oauth/callback",
  responseType: "id_token",
  scopes: ["openid"],
};

function renderSignedOut(options = {}) {
  return renderApp({ storage: createMemoryKeyValueStore(), ...options });
}

/** Presses Google, whose page answers with `responseParams`. */
async function continueWithGoogle(
  responseParams,
  server = new FakeServer(createAccount()),
) {
  server.setHandler("GET /auth/providers", () => ({
    body: { providers: [GOOGLE] },
  }));
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (authUrl, returnUrl) => {
      const state = new URL(authUrl).searchParams.get("state");
      return {
        type: "success",
        url: `${returnUrl}#${new URLSearchParams({ state, ...responseParams })}`,
      };
    });
  const { user } = await renderSignedOut({ server });
  await pressButton(user, "Continue with Google");
  return server;
}

describe("Welcome", () => {
  it("offers no provider and no legal link without configuration", async () => {
    await renderSignedOut();
    await findHeading(/Get more parts/);

    expect(screen.queryByText(/Apple|Google|Terms|Privacy/)).toBeNull();
  });

  it("links to the configured legal page", async () => {
    await renderSignedOut({
      dependencies: { termsUrl: "https://sheetwright.example/terms" },
    });

    expect(
      await screen.findByText("By continuing you accept the Terms."),
    ).toBeOnTheScreen();
  });

  it("fetches the token of an offline guest after a reconnect", async () => {
    const { user, server, setOnline } = await renderSignedOut();
    await setOnline(false);
    await pressButton(user, /Try once/);
    await findHeading("Projects");

    await setOnline(true);

    expect(server.listRequests("POST /auth/guest")).toHaveLength(1);
  });
});

describe("e-mail sign-in", () => {
  it("stores the token in the keychain after a pasted code", async () => {
    const { user } = await renderSignedOut({ dependencies: { tokenStore } });
    await submitEmail(user);

    await enterCode("482 715");

    await findHeading("Projects");
    expect(setItemAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      USER_TOKEN,
    );
  });

  it("rejects an invalid address", async () => {
    const { user } = await renderSignedOut();

    await submitEmail(user, "maya@");

    expect(
      await screen.findByText("Enter a valid e-mail address."),
    ).toBeOnTheScreen();
  });

  it("keeps the address when the server is unreachable", async () => {
    const { user, server } = await renderSignedOut();
    server.isReachable = false;

    await submitEmail(user);

    await screen.findByText(/Can’t reach Sheetwright/);
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it("shows a notice and no error while offline", async () => {
    const { user, setOnline } = await renderSignedOut();
    await setOnline(false);

    await submitEmail(user);

    await screen.findByText("Signing in needs a connection.");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("clears a wrong code", async () => {
    const { server } = await renderSignedOut({ initialUrl: CODE_URL });
    server.setError("POST /auth/verify", "invalid_code", "Wrong code");

    await enterCode();

    await screen.findByText("Wrong code");
    expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
  });

  it.each(["code_expired", "too_many_attempts"])(
    "offers a new code immediately after %s",
    async (errorCode) => {
      const { server } = await renderSignedOut({ initialUrl: CODE_URL });
      server.setError("POST /auth/verify", errorCode);

      await enterCode();

      expect(
        await screen.findByRole("button", { name: "Send a new code" }),
      ).toBeOnTheScreen();
    },
  );

  it("sends a new code after 30 s", async () => {
    const { user, server } = await renderSignedOut({ initialUrl: CODE_URL });
    await screen.findByText("Send a new code in 0:30");
    await advanceTime(30_000);

    await pressButton(user, "Send a new code");

    expect(server.listRequests("POST /auth/code")).toMatchObject([
      { body: { email: EMAIL } },
    ]);
  });
});

describe("provider sign-in", () => {
  it("sends the secret whose hash was the nonce", async () => {
    const server = await continueWithGoogle({ id_token: "id-token" });
    await findHeading("Projects");

    const [authUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
    const [{ body }] = server.listRequests("POST /auth/oauth");
    expect(new URL(authUrl).searchParams.get("nonce")).toBe(
      createHash("sha256").update(body.nonceSecret).digest("hex"),
    );
  });

  it("links to an existing account with an e-mail code", async () => {
    const server = new FakeServer(createAccount());
    server.setHandler("POST /auth/oauth", () => ({
      body: { status: "codeRequired", email: EMAIL, linkToken: "link-token" },
    }));
    await continueWithGoogle({ id_token: "id-token" }, server);

    await enterCode();

    await findHeading("Projects");
    expect(server.listRequests("POST /auth/verify")).toMatchObject([
      { body: { linkToken: "link-token" } },
    ]);
  });

  it("shows no error after a cancellation", async () => {
    await continueWithGoogle({ error: "access_denied" });

    expect(screen.queryByText(/Something went wrong/)).toBeNull();
  });

  it("rejects a response with another request's state", async () => {
    suppressNextWarning();
    const server = await continueWithGoogle({
      id_token: "id-token",
      state: "other",
    });

    await screen.findByText(/Something went wrong/);
    expect(server.listRequests("POST /auth/oauth")).toEqual([]);
  });

  it.each([
    ["sheetwright://oauth#state=1", null],
    ["sheetwright://invite/1", "sheetwright://invite/1"],
  ])(
    "routes the deep link %s to %s while the app runs",
    (path, expectedPath) => {
      expect(redirectSystemPath({ path, initial: false })).toBe(expectedPath);
    },
  );
});

describe("after sign-in", () => {
  it("returns a guest to the project that used the trial", async () => {
    const inputs = createProjectInputs();
    const returnTo = `/projects/${inputs.project.id}`;
    const { user } = await renderApp({
      initialUrl: returnTo,
      storage: await createProjectStorage([inputs]),
    });
    await findHeading("Kitchen");
    act(() => router.push(getSignInRoute({ reason: "trialUsed", returnTo })));
    await screen.findByText(/You’ve used your one try/);

    await submitEmail(user);
    await enterCode();

    expect(await findHeading("Kitchen")).toBeOnTheScreen();
  });

  it.each([
    ["/team", "Team"],
    ["/welcome?returnTo=//other.example", "Projects"],
  ])(
    "continues a cold start at %s on %s",
    async (initialUrl, expectedHeading) => {
      const { user } = await renderSignedOut({ initialUrl });

      await submitEmail(user);
      await enterCode();

      expect(await findHeading(expectedHeading)).toBeOnTheScreen();
    },
  );

  it("keeps the work that was unsynced when the session expired", async () => {
    const { user, server, setOnline } = await renderApp({
      account: createAccount(),
    });
    await screen.findByText("Create your first project");
    await setOnline(false);
    await pressButton(user, "New project");
    await pressButton(user, "Create project");
    server.setError("PUT /settings", "unauthorized");
    await setOnline(true);
    await findHeading(/You’ve been\ssigned out/);
    server.setError("PUT /settings", "rate_limited");

    await submitEmail(user);
    await enterCode();

    expect(await findHeading("Project 1")).toBeOnTheScreen();
  });
});
