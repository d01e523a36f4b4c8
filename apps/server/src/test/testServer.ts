import { randomUUID } from "node:crypto";
import { add, type Duration } from "date-fns";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { createApp } from "../app";
import { parseServerConfig } from "../config";
import { migrateDatabase } from "../database/database";
import {
  createProductionDependencies,
  type ServerDependencies,
} from "../dependencies";
import { startHttpServer } from "../http/httpServer";
import type { Router } from "../http/router";
import { createLogger } from "../logger";
import type { MailMessage } from "../mail/mailer";
import { createEmail } from "./factories";
import {
  createMissingDatabase,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from "./localDatabase";
import { TEST_SETTINGS } from "./settings";
import { TestClient, TestUser } from "./testClient";

/** The server's time at the start of each test. It moves only through `advanceTime`. */
const START_TIME = new Date("2027-01-15T12:00:00.000Z");

interface TestServerOptions extends Partial<ServerDependencies> {
  settings?: Record<string, string>;
  /** SQL that fills the database before it is migrated. */
  databaseDump?: string;
}

/** The production server on a loopback port and a database of its own, with recorded mail and a manual clock. */
export class TestServer {
  url = "";
  currentTime = START_TIME;
  readonly sentMessages: MailMessage[] = [];
  readonly logLines: string[] = [];
  readonly dependencies: ServerDependencies;
  readonly app: Router;
  private readonly databaseDump?: string;
  private closeHttpServer?: () => Promise<void>;

  constructor({ settings, databaseDump, ...overrides }: TestServerOptions) {
    this.databaseDump = databaseDump;
    const databaseName = `sheetwright_test_${randomUUID()}`;
    const config = parseServerConfig({
      ...TEST_SETTINGS,
      ...settings,
      DATABASE_URL: replaceDatabaseName(getLocalDatabaseUrl(), databaseName),
    });
    const logger = createLogger(config, {
      write: (line) => this.logLines.push(line),
    });
    this.dependencies = {
      ...createProductionDependencies(config, logger),
      mailer: {
        sendMail: async (message) => {
          this.sentMessages.push(message);
        },
      },
      getCurrentTime: () => this.currentTime,
      ...overrides,
    };
    this.app = createApp(this.dependencies);
  }

  async start() {
    const { DATABASE_URL } = this.dependencies.config;
    await createMissingDatabase(DATABASE_URL);
    if (this.databaseDump) await runStatement(DATABASE_URL, this.databaseDump);
    await migrateDatabase(this.dependencies.database);
    await this.dependencies.jobQueue.start();
    const { port, close } = await startHttpServer({
      fetch: this.app.fetch,
      hostname: "127.0.0.1",
      port: 0,
    });
    this.url = `http://127.0.0.1:${port}`;
    this.closeHttpServer = close;
  }

  async stop() {
    await this.closeHttpServer?.();
    await this.dependencies.threadPool.terminateThreads();
    await this.dependencies.database.$client.end();
    await dropDatabase(this.dependencies.config.DATABASE_URL);
  }

  advanceTime(duration: Duration) {
    this.currentTime = add(this.currentTime, duration);
  }

  createClient(token?: string) {
    return new TestClient(this.url, token);
  }

  getLastMessage(email: string) {
    return this.sentMessages.filter(({ to }) => to === email).at(-1);
  }

  getLastCode(email: string) {
    return this.getLastMessage(email)?.text.match(/\b\d{6}\b/)?.[0];
  }

  getLastInvitationToken(email: string) {
    return this.getLastMessage(email)?.text.match(/\/invite\/(\S+)/)?.[1];
  }

  async requestCode(email: string) {
    await this.createClient().post("/auth/code", { email });
    return this.getLastCode(email);
  }

  async signIn(email = createEmail()) {
    const code = await this.requestCode(email);
    const { body } = await this.createClient().post("/auth/verify", {
      email,
      code,
    });
    return new TestUser(this.url, body);
  }

  async startGuestSession() {
    const { body } = await this.createClient().post("/auth/guest");
    return this.createClient(body.token);
  }

  /** Invites a new address to the workspace of `admin`. */
  async sendInvitation(admin: TestUser, role = "member") {
    const email = createEmail();
    const { body } = await admin.post("/invites", {
      workspaceId: admin.workspaceId,
      email,
      role,
    });
    return { id: body.id, email, token: this.getLastInvitationToken(email) };
  }

  /** Returns a new user who has joined the workspace of `admin` and works in it. */
  async addMember(admin: TestUser, role = "member") {
    const { email, token } = await this.sendInvitation(admin, role);
    const member = await this.signIn(email);
    await member.post("/invites/accept", { token });
    member.workspaceId = admin.workspaceId;
    return member;
  }
}

/** Runs one server for the tests of the calling file or `describe` block. */
export function setUpTestServer(options: TestServerOptions = {}): TestServer {
  const server = new TestServer(options);
  beforeAll(() => server.start());
  beforeEach(() => {
    server.currentTime = START_TIME;
  });
  afterAll(() => server.stop());
  return server;
}
