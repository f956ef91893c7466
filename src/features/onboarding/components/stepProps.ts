/** What every step passes on to OnboardingLayout. */
export interface StepProps {
  /** From 1 to stepCount. */
  step: number;
  stepCount: number;
  onBack: () => void;
  onContinue: () => void;
}
