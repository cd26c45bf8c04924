/**
 * Google Docs puts a role on a checklist's entry, and web pages put a checkbox in it. Returns
 * undefined for an entry that has neither.
 */
function getCheckedState(entry: Element): boolean | undefined {
  if (entry.role === 'checkbox') return entry.ariaChecked === 'true';
  return entry.querySelector<HTMLInputElement>(':scope > input[type="checkbox"]')?.checked;
}

/** Converts each list that has a checkbox as a whole, since a checklist cannot hold plain entries. */
export function convertChecklists(root: Element): void {
  for (const list of root.querySelectorAll('ul')) {
    const entries = [...list.querySelectorAll<HTMLElement>(':scope > li')];
    if (entries.every((entry) => getCheckedState(entry) === undefined)) continue;
    list.dataset.type = 'taskList';
    for (const entry of entries) {
      entry.dataset.type = 'taskItem';
      entry.dataset.checked = String(getCheckedState(entry) ?? false);
    }
  }
}
