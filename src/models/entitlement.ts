export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

/** The Pro feature that the user tapped, which the paywall leads with. */
export type ProFeature =
  | "returns"
  | "topics"
  | "hardLevel"
  | "questions"
  | "streak"
  | "sleep";
