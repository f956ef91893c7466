export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

/** The Pro feature that the user tapped, which the paywall leads with. */
export type ProFeature =
  "returns" | "topics" | "hardLevel" | "questions" | "streak" | "sleep";

export interface EntitlementLimits {
  maxTopicCount: number;
  maxQuestionCount: number;
  /** Whether an unsolved alarm rings again. */
  canReturn: boolean;
  canUseHardLevel: boolean;
  canViewStreak: boolean;
  canPlaySleepSounds: boolean;
}

export const FREE_LIMITS: EntitlementLimits = {
  maxTopicCount: 1,
  maxQuestionCount: 1,
  canReturn: false,
  canUseHardLevel: false,
  canViewStreak: false,
  canPlaySleepSounds: false,
};

export const PRO_LIMITS: EntitlementLimits = {
  maxTopicCount: Infinity,
  maxQuestionCount: 5,
  canReturn: true,
  canUseHardLevel: true,
  canViewStreak: true,
  canPlaySleepSounds: true,
};
