import { Account } from './Account';
import { home } from './home';
import { demoPassword, demoPeople, type DemoPersonKey } from './people';
import { type DemoAccounts, type SeededProject, seedProject } from './seedProject';
import { springFair } from './springFair';
import { websiteLaunch } from './websiteLaunch';

export type Demo = DemoAccounts & Record<'springFair' | 'websiteLaunch' | 'home', SeededProject>;

/** Creates the demo's people and projects. `emailTag` keeps several copies on one server apart. */
export async function seedDemo(serverUrl: string, timeZone: string, emailTag = ''): Promise<Demo> {
  const signUp = (key: DemoPersonKey): Promise<Account> =>
    Account.signUp(serverUrl, {
      displayName: demoPeople[key].displayName,
      email: demoPeople[key].email.replace('@', `${emailTag}@`),
      password: demoPassword,
      timeZone,
    });
  const accounts = {
    ana: await signUp('ana'),
    luis: await signUp('luis'),
    marta: await signUp('marta'),
    diego: await signUp('diego'),
  };
  // Projects are listed newest first.
  return {
    ...accounts,
    home: await seedProject(accounts, home),
    websiteLaunch: await seedProject(accounts, websiteLaunch),
    springFair: await seedProject(accounts, springFair),
  };
}

/** Seeds the demo in this computer's time zone, unless a demo login already works. */
export async function seedDemoOnce(serverUrl: string): Promise<void> {
  const signInResponses = await Promise.all(
    Object.values(demoPeople).map(({ email }) =>
      fetch(`${serverUrl}/api/v1/auth/sign-in`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, password: demoPassword }),
      }),
    ),
  );
  if (signInResponses.every((response) => response.status === 401)) {
    await seedDemo(serverUrl, Intl.DateTimeFormat().resolvedOptions().timeZone);
  }
}
