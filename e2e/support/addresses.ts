const API_PORT = process.env.E2E_API_PORT ?? '8090';

export const METRO_PORT = process.env.E2E_METRO_PORT ?? '8091';
export const METRO_URL = `http://127.0.0.1:${METRO_PORT}`;
export const API_ADDRESS = `127.0.0.1:${API_PORT}`;
export const API_URL = `http://${API_ADDRESS}`;

/**
 * The tests' own database, on the PostgreSQL server that DATABASE_URL names. Two runs cannot share
 * a port, so the port in its name keeps them apart.
 */
function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.pathname = `/faxroom_e2e_${API_PORT}`;
  return url.href;
}

export const DATABASE_URL = getDatabaseUrl();
