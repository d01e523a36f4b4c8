import type PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { ServerConfig, WorkerConfig } from "./config";
import { connectDatabase, type Database } from "./database/database";
import { createJobQueue } from "./database/jobQueue";
import {
  NO_STORE_VERIFIER,
  type ReceiptVerifier,
} from "./features/billing/receiptVerifier";
import {
  createIdentityProviders,
  type IdentityProvider,
} from "./features/oauth/identityProviders";
import {
  PUBLIC_HTTPS_POLICY,
  type WebhookPolicy,
} from "./features/webhooks/policy";
import { createSmtpMailer, type Mailer } from "./mail/mailer";
import { ThreadPool } from "./threads/threadPool";

/** The server's threads check large jobs and build downloads, and start with the first task. */
const SERVER_THREAD_POOL_SIZE = { minThreads: 0, maxThreads: 2 };

export interface WorkerDependencies {
  config: WorkerConfig;
  logger: Logger;
  database: Database;
  jobQueue: PgBoss;
  threadPool: ThreadPool;
  webhookPolicy: WebhookPolicy;
  getCurrentTime: () => Date;
}

export interface ServerDependencies extends WorkerDependencies {
  config: ServerConfig;
  mailer: Mailer;
  identityProviders: IdentityProvider[];
  receiptVerifier: ReceiptVerifier;
}

export function createProductionDependencies(
  config: ServerConfig,
  logger: Logger,
): ServerDependencies {
  const database = connectDatabase(config, logger);
  return {
    config,
    logger,
    database,
    jobQueue: createJobQueue(database),
    threadPool: new ThreadPool(SERVER_THREAD_POOL_SIZE),
    webhookPolicy: PUBLIC_HTTPS_POLICY,
    mailer: createSmtpMailer(config),
    identityProviders: createIdentityProviders(config),
    receiptVerifier: NO_STORE_VERIFIER,
    getCurrentTime: () => new Date(),
  };
}
