import { randomUUID } from "node:crypto";
import {
  createAccount,
  createWorkspace,
} from "@sheetwright/core/test/accountFactories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { createSyncedDevice } from "@sheetwright/core/test/syncFactories";
import { screen } from "@testing-library/react-native";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { findHeading, selectOption } from "@/test/screenSteps";

const TEAM_ROUTE = "GET /workspaces/:workspaceId/team";
const PAST_TIME = "2020-01-01T00:00:00.000Z";
const JONAS = {
  userId: randomUUID(),
  displayName: "Jonas Berg",
  email: "jonas@oakline.example",
  joinedAt: PAST_TIME,
};
const JONAS_PATH = `/workspaces/:workspaceId/members/${JONAS.userId}`;
const INVITATION = {
  id: randomUUID(),
  email: "sam@oakline.example",
  role: "member",
  sentAt: PAST_TIME,
  expiresAt: PAST_TIME,
};

/** The user has `role` in the open workspace, and Jonas has the other role. */
function createTeamServer(role = "admin") {
  const workspaces = [
    createWorkspace({ role, memberCount: 2 }),
    createWorkspace({ name: "Garage" }),
  ];
  const server = new FakeServer(createAccount({ workspaces }));
  const { user } = server.account;
  const members = [
    { ...user, userId: user.id, role, joinedAt: PAST_TIME },
    { ...JONAS, role: role === "admin" ? "member" : "admin" },
  ];
  server.setHandler(TEAM_ROUTE, () => ({
    body: { members, invitations: [INVITATION] },
  }));
  return server;
}

function renderTeam(server = createTeamServer(), initialUrl = "/team") {
  return renderApp({ initialUrl, server, account: server.account });
}

async function submitInvitation(user) {
  await pressButton(user, "Invite by e-mail");
  await user.paste(
    await screen.findByLabelText("E-mail address"),
    INVITATION.email,
  );
  await user.press(screen.getByRole("radio", { name: /Admin/ }));
  await pressButton(user, "Send invitation");
}

describe("an admin", () => {
  it("invites an address with a role", async () => {
    const { user, server } = await renderTeam();
    server.setHandler("POST /invites", () => ({ body: INVITATION }));

    await submitInvitation(user);

    await screen.findByText("Invitation sent");
    expect(server.listRequests("POST /invites")).toMatchObject([
      { body: { email: INVITATION.email, role: "admin" } },
    ]);
  });

  it("keeps the address of a refused invitation", async () => {
    const { user, server } = await renderTeam();
    server.setError("POST /invites", "already_member", "Already a member");

    await submitInvitation(user);

    await screen.findByText("Already a member");
    expect(screen.getByDisplayValue(INVITATION.email)).toBeOnTheScreen();
  });

  it("resends an expired invitation", async () => {
    const { user, server } = await renderTeam();
    server.setHandler(`POST /invites/${INVITATION.id}/resend`, () => ({
      body: INVITATION,
    }));
    await screen.findByText("Expired");

    await pressButton(user, /Resend/);

    expect(await screen.findByText("Invitation sent again")).toBeOnTheScreen();
  });

  it.each([
    [
      "cancels an invitation",
      [/Cancel invitation of/, "Cancel invitation"],
      `DELETE /invites/${INVITATION.id}`,
    ],
    [
      "removes a member",
      [/Role of Jonas/, "Remove from workspace", "Remove"],
      `DELETE ${JONAS_PATH}`,
    ],
    [
      "renames the workspace",
      ["Rename workspace", "Save"],
      "PATCH /workspaces/:workspaceId",
    ],
  ])("%s", async (_description, buttonNames, expectedRoute) => {
    const { user, server } = await renderTeam();
    server.setHandler(expectedRoute);

    for (const name of buttonNames) await pressButton(user, name);

    expect(server.listRequests(expectedRoute)).toHaveLength(1);
  });

  it("changes a member's role", async () => {
    const { user, server } = await renderTeam();
    server.setHandler(`PATCH ${JONAS_PATH}`);
    await pressButton(user, /Role of Jonas/);

    await selectOption(user, /Admin/);

    expect(server.listRequests(`PATCH ${JONAS_PATH}`)).toMatchObject([
      { body: { role: "admin" } },
    ]);
  });

  it("cannot leave as the last admin", async () => {
    await renderTeam();

    expect(
      await screen.findByRole("button", { name: /Leave workspace/ }),
    ).toBeDisabled();
  });

  it("has no team actions offline", async () => {
    const { setOnline } = await renderTeam();
    await screen.findByText(JONAS.displayName);

    await setOnline(false);

    expect(
      screen.queryByRole("button", { name: /Invite|Role of|Resend|Rename/ }),
    ).toBeNull();
  });
});

describe("a member", () => {
  it("has no admin actions", async () => {
    await renderTeam(createTeamServer("member"));
    await screen.findByText(JONAS.displayName);

    expect(
      screen.queryByRole("button", { name: /Invite|Role of|Resend|Rename/ }),
    ).toBeNull();
  });

  it("continues in their own workspace after leaving", async () => {
    const { user, server } = await renderTeam(createTeamServer("member"));
    const [, ownWorkspace] = server.account.workspaces;
    server.setHandler(
      `DELETE /workspaces/:workspaceId/members/${server.account.user.id}`,
      () => {
        server.account = {
          ...server.account,
          ownWorkspaceId: ownWorkspace.id,
          workspaces: [ownWorkspace],
        };
        return { status: 204 };
      },
    );

    await pressButton(user, "Leave workspace");
    await pressButton(user, "Leave");

    await screen.findByRole("heading", { name: "Projects" });
    await pressButton(user, "Open menu");
    expect(
      await screen.findByRole("button", { name: /Garage/ }),
    ).toBeOnTheScreen();
  });

  it("switches workspace in the drawer", async () => {
    const { user } = await renderTeam(createTeamServer("member"));
    await pressButton(user, "Open menu");
    await pressButton(user, /Oakline Joinery/);

    await selectOption(user, /Garage/);

    await screen.findByRole("heading", { name: "Projects" });
    await pressButton(user, "Open menu");
    expect(
      await screen.findByRole("button", { name: /Garage/ }),
    ).toBeOnTheScreen();
  });
});

it.each([
  ["/team", "rate_limited", "Couldn’t load the team", TEAM_ROUTE],
  [
    "/invite/token",
    "rate_limited",
    "Couldn’t open the invitation",
    "POST /invites/preview",
  ],
  [
    "/invite/token",
    "invitation_unavailable",
    "Invitation no longer available",
    "POST /invites/preview",
  ],
])(
  "%s reports %s as %j",
  async (initialUrl, errorCode, expectedText, route) => {
    const server = createTeamServer();
    server.setError(route, errorCode);

    await renderTeam(server, initialUrl);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

describe("a link to a project in another workspace", () => {
  /** Returns a device with a project in the workspace that a new session does not select. */
  async function createLinkedProject() {
    jest.useFakeTimers();
    const account = createAccount({
      workspaces: [createWorkspace({ revision: 100 }), createWorkspace()],
    });
    const device = await createSyncedDevice(undefined, account);
    device.engine.stopSyncing();
    const { id, name } = device.inputs.project;
    return { ...device, account, name, initialUrl: `/projects/${id}` };
  }

  it("opens offline when the project is on the device", async () => {
    const { account, server, storage, name, initialUrl } =
      await createLinkedProject();
    server.isReachable = false;

    await renderApp({ account, server, storage, initialUrl });

    expect(await findHeading(name)).toBeOnTheScreen();
  });

  it("opens on a new device", async () => {
    const { account, server, name, initialUrl } = await createLinkedProject();
    server.setHandler("GET /projects/:projectId/workspace", () => ({
      body: { workspaceId: account.workspaces[1].id },
    }));

    await renderApp({ account, server, initialUrl });

    expect(await findHeading(name)).toBeOnTheScreen();
  });
});
