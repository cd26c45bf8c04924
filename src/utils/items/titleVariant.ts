const MAX_HEADLINE_LENGTH = 70;

/** Long titles use the smaller size, so that the controls under them stay on the first screen. */
export function getTitleVariant(title: string): 'title' | 'headline' {
  return title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline';
}
