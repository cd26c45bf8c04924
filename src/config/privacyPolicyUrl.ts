/** Returns the operator's privacy policy, which both stores require the app to link to. */
export function getPrivacyPolicyUrl(): string | undefined {
  return process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
}
