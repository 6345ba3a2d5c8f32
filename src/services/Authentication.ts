/** `unavailable` means that the device has no passcode, so nobody can be authenticated. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

/** Face ID or Touch ID, with the device passcode as the alternative. */
export interface Authentication {
  authenticateOwner: (promptMessage: string) => Promise<AuthenticationResult>;
}
