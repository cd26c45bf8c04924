import { CONTENT_TOO_LONG_MESSAGE } from '../../utils/quickNotes/noteLimits';

/** The user's words for problem codes, and for field errors as `<field>.<code>`. */
export const quickNoteErrorMessages: Record<string, string> = {
  'contentHtml.too_long': CONTENT_TOO_LONG_MESSAGE,
  'contentHtml.invalid': 'This note has too many lists or quotes inside one another to be saved.',
  'editScope.requires_link_view': 'Turn the link on before you let people with the link edit.',
};
