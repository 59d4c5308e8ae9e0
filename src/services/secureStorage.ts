export const SECURE_KEYS = ['sessionToken', 'credentials', 'signature'] as const;

export type SecureKey = (typeof SECURE_KEYS)[number];

/** Secrets that stay on this device. Reading one shows no prompt. */
export interface SecureStorageService {
  getItem(key: SecureKey): Promise<string | null>;
  /** `value` must not be empty. */
  setItem(key: SecureKey, value: string): Promise<void>;
  removeItem(key: SecureKey): Promise<void>;
  clear(): Promise<void>;
}
