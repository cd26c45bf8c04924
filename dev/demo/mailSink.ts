export type Mail = { to: string; subject: string; text: string; html: string };

/** Returns the mail that the dev server's sink holds for `email`, newest first. */
async function listMail(serverUrl: string, email: string): Promise<Mail[]> {
  const response = await fetch(`${serverUrl}/dev/api/mail?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Returns the newest one-time code mailed to `email`, if there is one. */
export async function findMailedCode(
  serverUrl: string,
  email: string,
): Promise<string | undefined> {
  const mail = await listMail(serverUrl, email);
  return mail.map(({ text }) => /(?<=\s)\d{6}(?=[\s.])/.exec(text)?.[0]).find(Boolean);
}
