/** The user's words for problem codes, and for field errors as `<field>.<code>`. */
export const accountErrorMessages: Record<string, string> = {
  invalid_credentials: 'That email and password don’t match. Try again, or use an emailed code.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_taken: 'This email already has an account. Go back and confirm the code to sign in.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  owns_projects: 'You still own a project. Transfer or delete it first.',
  owner_must_transfer: 'Make someone else the owner first.',
  already_member: 'They’re already in this project.',
  'currentPassword.required': 'Enter your current password.',
  'currentPassword.incorrect': 'That isn’t your current password.',
  'email.undeliverable': 'We can’t send mail to that address. Check it for typos.',
  'timeZone.invalid_time_zone': 'That time zone isn’t supported. Choose a nearby city.',
};
