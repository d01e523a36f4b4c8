import { expect, it } from "vitest";
import { SESSION_LIFETIME_DAYS } from "../features/auth/sessions";
import { sessions } from "../features/auth/tables";
import { setUpTestServer } from "../test/testServer";
import { deleteExpiredRows } from "./deleteExpiredRows";

const server = setUpTestServer();

it("deletes expired sessions and keeps live ones", async () => {
  const { database } = server.dependencies;
  await server.signIn();
  server.advanceTime({ days: SESSION_LIFETIME_DAYS + 1 });
  const { userId } = await server.signIn();

  await deleteExpiredRows(database, server.currentTime);

  expect(await database.select().from(sessions)).toMatchObject([{ userId }]);
});
