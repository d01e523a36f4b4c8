import { expect, it } from "vitest";
import { sessions } from "../features/auth/tables";
import { setUpTestServer } from "../test/testServer";
import { deleteExpiredRows } from "./deleteExpiredRows";

const server = setUpTestServer();

it("deletes expired sessions and keeps live ones", async () => {
  const { database } = server.dependencies;
  await server.signIn();
  server.advanceTime({ days: 181 });
  const { userId } = await server.signIn();

  await deleteExpiredRows(database, server.currentTime);

  expect(await database.select().from(sessions)).toMatchObject([{ userId }]);
});
