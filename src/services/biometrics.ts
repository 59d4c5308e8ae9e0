/** `failed` covers a cancelled prompt too. `noPasscode` means that the device cannot lock at all. */
export type AuthenticationResult = 'success' | 'failed' | 'noPasscode';

export interface BiometricsService {
  /** Prompts for a biometric, with the device passcode as the fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
