function getRootCause(error: Error): NodeJS.ErrnoException {
  const cause = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause instanceof Error ? getRootCause(cause) : error;
}

/** `code` is a Node system error code or a PostgreSQL SQLSTATE. */
function findFixCommand(
  { code, message }: NodeJS.ErrnoException,
  databaseUrl: string,
  platform: string,
): string | null {
  const { username } = new URL(databaseUrl);
  const isMacOs = platform === "darwin";
  const adminPrefix = isMacOs ? "" : "sudo -u postgres ";
  // pg reports a missing password without a code.
  if (message.includes("password")) {
    return "export DATABASE_URL=postgresql://USER:PASSWORD@localhost/sheetwright_dev";
  }
  switch (code) {
    case "ENOENT":
    case "ECONNREFUSED":
      return isMacOs
        ? "brew services start postgresql"
        : "sudo service postgresql start";
    case "28000": // invalid_authorization_specification
      return `${adminPrefix}createuser --createdb ${username}`;
    case "42501": // insufficient_privilege
      return `${adminPrefix}psql postgres -c 'alter role "${username}" createdb'`;

    case "EADDRINUSE":
      return "export PORT=<a free port>";
    default:
      return null;
  }
}

/** Returns why the dev server did not start and, where it is known, the command that fixes it. */
export function describeStartError(
  error: Error,
  databaseUrl: string,
  platform: string,
): string {
  const cause = getRootCause(error);
  const fixCommand = findFixCommand(cause, databaseUrl, platform);
  return [
    "The server did not start. The app still runs and calculates, without sign-in and sync.",
    fixCommand
      ? `  Cause: ${cause.message}\n  Fix:   ${fixCommand}`
      : `  Cause: ${cause.stack}`,
    "Then run `npm run dev` again.",
  ].join("\n");
}
