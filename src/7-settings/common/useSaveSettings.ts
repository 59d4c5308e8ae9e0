import { useUpdateSettings, type SettingsUpdate } from '../../api';
import { reportOutcome } from './reportOutcome';

/** Returns a function that applies `changes` at once, and reverts them with a toast on failure. */
export function useSaveSettings(): (changes: SettingsUpdate) => Promise<boolean> {
  const { mutateAsync } = useUpdateSettings();
  return changes => reportOutcome(mutateAsync(changes));
}
