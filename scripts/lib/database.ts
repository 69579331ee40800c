import { existsSync } from 'node:fs';
import os from 'node:os';

import { Client, escapeIdentifier, type ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

/** Where the server's driver (pgx) looks for a Unix socket when the URL names no host. */
const socketDirectories = ['/var/run/postgresql', '/private/tmp', '/tmp'];

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const invalidAuthorizationCode = '28000';
const invalidDatabaseNameCode = '3D000';

function parseDatabaseUrl(databaseUrl: string): ClientConfig {
  const config = parseIntoClientConfig(databaseUrl);
  return {
    ...config,
    connectionTimeoutMillis: 5000,
    host: config.host || process.env.PGHOST || socketDirectories.find(existsSync),
    user: config.user || process.env.PGUSER || os.userInfo().username,
  };
}

async function executeStatement(config: ClientConfig, statement: string): Promise<void> {
  const client = new Client(config);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(config: ClientConfig): Promise<void> {
  try {
    await executeStatement(config, 'SELECT 1');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== invalidDatabaseNameCode || !config.database) {
      throw error;
    }
    const statement = `CREATE DATABASE ${escapeIdentifier(config.database)}`;
    await executeStatement({ ...config, database: 'postgres' }, statement);
  }
}

function describeRemedy(errorCode: string | undefined, { user }: ClientConfig): string {
  switch (errorCode) {
    case 'ECONNREFUSED':
    case 'ENOENT':
      return 'Install and start it';
    case invalidAuthorizationCode:
      return `Run "sudo -u postgres createuser --createdb ${user}"`;
    default:
      return `Give the role "${user}" access and the CREATEDB privilege`;
  }
}

/** Creates the database that `databaseUrl` names. The error's message says how to fix a failure. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const config = parseDatabaseUrl(databaseUrl);
  try {
    await createDatabaseIfMissing(config);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const remedy = describeRemedy(code, config);
    throw new Error(
      `PostgreSQL is not usable (${message || code}). ${remedy}, or set DATABASE_URL in .env.`,
    );
  }
}
