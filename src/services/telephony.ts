/** Each method resolves whether the other app opened; a tablet may have neither. */
export interface TelephonyService {
  openDialler(phoneNumber: string): Promise<boolean>;
  openMessageComposer(phoneNumber: string, body: string): Promise<boolean>;
}
