import { randomUUID } from "node:crypto";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const SETTINGS_ROUTE = "GET /workspaces/:workspaceId/api-settings";
const WEBHOOKS_ROUTE = "POST /workspaces/:workspaceId/webhooks";
const API_KEY = {
  id: randomUUID(),
  label: "Web shop",
  suffix: "7f3a",
  createdAt: "2020-01-01T12:00:00.000Z",
  lastUsedAt: null,
};
const WEBHOOK = {
  id: randomUUID(),
  url: "https://shop.oakline.example/runs",
  events: ["job.completed", "job.failed"],
  lastAttemptAt: null,
  lastStatus: null,
  isDisabled: false,
};

function createServer({
  productId = "pro_api_monthly",
  apiKeys = [],
  webhooks = [],
} = {}) {
  const server = new FakeServer(createAccount({ productId }));
  server.setHandler(SETTINGS_ROUTE, () => ({ body: { apiKeys, webhooks } }));
  return server;
}

function renderSettings(server = createServer()) {
  return renderApp({
    initialUrl: "/api-settings",
    server,
    account: server.account,
  });
}

async function submitWebhook(user, url) {
  await pressButton(user, "Add URL");
  await user.paste(await screen.findByLabelText("URL"), url);
  await pressButton(user, "Add webhook");
}

describe("without the API plan", () => {
  it("offers the plan", async () => {
    await renderSettings(createServer({ productId: "pro_monthly" }));

    expect(
      await screen.findByRole("button", { name: "See Pro + API" }),
    ).toBeOnTheScreen();
  });

  it("still revokes a paused key", async () => {
    const { user, server } = await renderSettings(
      createServer({ productId: "pro_monthly", apiKeys: [API_KEY] }),
    );
    server.setHandler(`DELETE /api-keys/${API_KEY.id}`);
    await screen.findByText("Your keys are paused");

    await pressButton(user, "Revoke Web shop");
    await pressButton(user, "Revoke key");

    expect(await screen.findByText("Key revoked")).toBeOnTheScreen();
  });
});

it("shows why the settings did not load", async () => {
  const server = createServer();
  server.setError(SETTINGS_ROUTE, "rate_limited", "Too many tries.");

  await renderSettings(server);

  expect(await screen.findByText("Too many tries.")).toBeOnTheScreen();
});

it("copies a new key", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);
  const { user, server } = await renderSettings();
  server.setHandler("POST /workspaces/:workspaceId/api-keys", () => ({
    body: { id: API_KEY.id, secret: "sw_secret_7f3a" },
  }));
  await pressButton(user, "New key");
  await user.paste(await screen.findByLabelText("Name"), "Web shop");
  await pressButton(user, "Create key");

  await pressButton(user, "Copy");

  expect(setStringAsync).toHaveBeenCalledWith("sw_secret_7f3a");
});

describe("a webhook", () => {
  it("needs a full address", async () => {
    const { user } = await renderSettings();

    await submitWebhook(user, "shop.oakline.example");

    expect(await screen.findByText(/Enter a full address/)).toBeOnTheScreen();
  });

  it("keeps its address in the form when the server refuses it", async () => {
    const { user, server } = await renderSettings();
    server.setError(WEBHOOKS_ROUTE, "limit_reached", "Remove one first.");

    await submitWebhook(user, WEBHOOK.url);

    await screen.findByText("Remove one first.");
    expect(screen.getByLabelText("URL")).toHaveDisplayValue(WEBHOOK.url);
  });

  it("saves the chosen events", async () => {
    const updateRoute = `PUT /webhooks/${WEBHOOK.id}`;
    const { user, server } = await renderSettings(
      createServer({ webhooks: [WEBHOOK] }),
    );
    server.setHandler(updateRoute);
    await user.press(await screen.findByText("shop.oakline.example/runs"));

    await user.press(
      await screen.findByRole("switch", { name: "A job has failed" }),
    );
    await pressButton(user, "Save");

    expect(server.listRequests(updateRoute)).toMatchObject([
      { body: { events: ["job.completed"] } },
    ]);
  });

  it("is removed after a confirmation", async () => {
    const deleteRoute = `DELETE /webhooks/${WEBHOOK.id}`;
    const { user, server } = await renderSettings(
      createServer({ webhooks: [WEBHOOK] }),
    );
    server.setHandler(deleteRoute);
    await user.press(await screen.findByText("shop.oakline.example/runs"));

    await pressButton(user, "Remove webhook");
    await pressButton(user, "Remove");

    expect(server.listRequests(deleteRoute)).toHaveLength(1);
  });

  it("shows the status of a failed test", async () => {
    const webhooks = [WEBHOOK];
    const { user, server } = await renderSettings(createServer({ webhooks }));
    server.setHandler(`POST /webhooks/${WEBHOOK.id}/test`, () => {
      webhooks[0] = {
        ...WEBHOOK,
        lastStatus: 503,
        lastAttemptAt: new Date().toISOString(),
      };
      return { body: webhooks[0] };
    });

    await pressButton(user, /^Send test/);

    expect(await screen.findByText("Failed · 503")).toBeOnTheScreen();
  });
});
