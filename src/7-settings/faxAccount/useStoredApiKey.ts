import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useServices } from '../../services';

const storedCredentialsSchema = z.object({ apiKey: z.string() });

/**
 * Returns the API key in this device's keychain: empty without one, and undefined while it is read.
 * It is not a query, because the query cache is persisted outside the keychain.
 */
export function useStoredApiKey(): string | undefined {
  const { secureStorage } = useServices();
  const [apiKey, setApiKey] = useState<string>();

  useEffect(() => {
    secureStorage
      .getItem('credentials')
      .then(json => (json ? storedCredentialsSchema.parse(JSON.parse(json)).apiKey : ''))
      .then(setApiKey, () => setApiKey(''));
  }, [secureStorage]);

  return apiKey;
}
