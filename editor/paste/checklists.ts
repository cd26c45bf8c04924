/** Google Docs puts a role on a checklist's entry, and web pages put a checkbox in it. */
export function convertChecklists(root: Element): void {
  for (const entry of root.querySelectorAll<HTMLElement>('ul > li')) {
    const checkbox = entry.querySelector<HTMLInputElement>(':scope > input[type="checkbox"]');
    if (!checkbox && entry.role !== 'checkbox') continue;
    entry.dataset.type = 'taskItem';
    entry.dataset.checked = String(checkbox?.checked ?? entry.ariaChecked === 'true');
    entry.parentElement?.setAttribute('data-type', 'taskList');
  }
}
