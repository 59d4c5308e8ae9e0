const DEV_SERVER_PORT = 8080;

/** The dev server runs beside Metro, so the host that served the bundle also reaches it. */
export function getDevServerUrl(bundleUrl: string): string {
  const host = /^https?:\/\/([^:/]+)/.exec(bundleUrl)?.[1];
  if (host === undefined) {
    throw new Error(`bundleUrl "${bundleUrl}" is not Metro's. Start Metro and reload the app.`);
  }
  return `http://${host}:${DEV_SERVER_PORT}`;
}
