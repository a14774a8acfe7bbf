export interface WebsiteAccount {
  /** The website's canonical spelling of the ID. */
  loginId: string;
  name: string;
  /** Digits of a Korean mobile number, or `null` if the website has none. */
  phone: string | null;
}

export type WebsiteSignInResult =
  | { status: 'accepted'; account: WebsiteAccount }
  | { status: 'refused' };

/** The accounts of the supplier's website. */
export interface AuthService {
  /** Rejects when the website gives no definite answer. */
  verifyCredentials(loginId: string, password: string): Promise<WebsiteSignInResult>;
}
