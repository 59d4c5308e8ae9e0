import type { AppDriver } from './AppDriver';

/** A row's accessible name is its label followed by its value. */
export async function openSettingsRow(app: AppDriver, label: string): Promise<void> {
  await app.openTab('Settings');
  await app.getButton(new RegExp(`^${label}`)).click();
}
