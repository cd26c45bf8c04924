import type { ApiClient } from '../api/apiClient';
import type { Subscription, SubscriptionPlan } from '../api/schema.gen';

/** Each method resolves with the entitlement that the server holds afterwards. */
export interface Billing {
  getEntitlement(): Promise<Subscription>;
  purchase(plan: SubscriptionPlan): Promise<Subscription>;
  restore(): Promise<Subscription>;
}

export interface BillingAccount {
  api: ApiClient;
  apiUrl: string;
  email: string;
}

export interface SystemBrowser {
  /** Where the server must send the browser at the end of an OAuth flow. */
  oauthReturnUrl: string;
  /** Resolves with the URL that reached `returnUrl`, or null if the user closed the browser. */
  openSession(url: string, returnUrl: string): Promise<string | null>;
}

export interface CrashReporter {
  /** Begins to report uncaught errors. Returns the function that stops it. */
  start(): () => void;
  recordError(error: unknown): void;
}

export interface IntegrationServices {
  createBilling(account: BillingAccount): Billing;
  systemBrowser: SystemBrowser;
  crashReporter: CrashReporter;
  restartApp(): void;
}
