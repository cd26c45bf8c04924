/** The user's words for problem codes, and for field errors as `<field>.<code>`. */
export const itemErrorMessages: Record<string, string> = {};
