/** Whether a note may link to `url`. The server's sanitizer allows the same schemes. */
export function isAllowedLinkUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}
