/** The user's words for problem codes, and for field errors as `<field>.<code>`. */
export const integrationErrorMessages: Record<string, string> = {
  authorization_invalid: 'That sign-in has expired. Please connect again.',
  grant_revoked: 'Access was withdrawn. Reconnect to continue.',
  pro_required: 'Integrations need Tercet Pro.',
  provider_not_configured: 'This integration isn’t available on this server.',
  provider_unavailable: 'That service isn’t responding. Try again in a moment.',
  purchases_unavailable: 'Purchases aren’t available on this server.',
  scope_missing: 'Tercet needs every permission it asks for. Connect again and allow them all.',
  storage_full: 'That account is out of space.',
  target_forbidden:
    'Tercet isn’t allowed to use that one. Check its sharing settings, or choose another.',
  target_in_use: 'Someone already syncs this project with that one. Choose another.',
  target_missing: 'That one no longer exists. Choose another.',
  target_rejected: 'That name is taken or isn’t allowed. Try another.',
};
