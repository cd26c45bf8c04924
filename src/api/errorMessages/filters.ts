/** The user's words for problem codes, and for field errors as `<field>.<code>`. */
export const filterErrorMessages: Record<string, string> = {
  'tagIds.foreign_id': 'One of its tags isn’t available to you.',
};
