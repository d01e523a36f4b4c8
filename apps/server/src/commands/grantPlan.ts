import { emailSchema } from "@sheetwright/core/api/fields";
import { PLANS } from "@sheetwright/core/plans/products";
import { z } from "zod";
import { parseBaseConfig } from "../config";
import { connectDatabase } from "../database/database";
import { grantPlan } from "../features/billing/grantPlan";
import { createLogger } from "../logger";

const argumentsSchema = z.tuple([
  emailSchema,
  z.enum(PLANS).exclude(["free"]),
  z.coerce.number().int().positive(),
]);

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  process.stderr.write(
    "Usage: npm run grant-plan -- <email> <pro|pro_api> <days>\n",
  );
  process.exit(2);
}

const [email, plan, dayCount] = parsedArguments.data;
const config = parseBaseConfig(process.env);
const database = connectDatabase(config, createLogger(config));
const expiresAt = await grantPlan(
  database,
  { email, plan, dayCount },
  new Date(),
);
await database.$client.end();
process.stdout.write(
  `Granted ${plan} to ${email} until ${expiresAt.toISOString()}\n`,
);
