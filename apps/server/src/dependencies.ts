import type { Logger } from "pino";
import type { ServerConfig } from "./config";
import { connectDatabase, type Database } from "./database/database";
import {
  NO_STORE_VERIFIER,
  type ReceiptVerifier,
} from "./features/billing/receiptVerifier";
import {
  createIdentityProviders,
  type IdentityProvider,
} from "./features/oauth/identityProviders";
import { createSmtpMailer, type Mailer } from "./mail/mailer";

export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  identityProviders: IdentityProvider[];
  receiptVerifier: ReceiptVerifier;
  getCurrentTime: () => Date;
}

export function createProductionDependencies(
  config: ServerConfig,
  logger: Logger,
): ServerDependencies {
  return {
    config,
    logger,
    database: connectDatabase(config, logger),
    mailer: createSmtpMailer(config),
    identityProviders: createIdentityProviders(config),
    receiptVerifier: NO_STORE_VERIFIER,
    getCurrentTime: () => new Date(),
  };
}
