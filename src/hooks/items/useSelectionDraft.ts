import { useState } from 'react';

import { diffSelection, setSelected, type SelectionChange } from '../../utils/items/selection';

export interface SelectionProps {
  selectedIds: readonly string[];
  /** `change` is relative to the selection on opening, so it keeps other people's edits. */
  onChange: (selectedIds: string[], change: SelectionChange) => void;
  onClose: () => void;
}

/** Collects a picker's choices, and reports them once when it closes. */
export function useSelectionDraft({ selectedIds, onChange, onClose }: SelectionProps) {
  const [initialIds] = useState(selectedIds);
  const [draftIds, setDraftIds] = useState([...selectedIds]);

  return {
    draftIds,
    setDraftIds,
    selectId(id: string, isSelected: boolean) {
      setDraftIds((ids) => setSelected(ids, id, isSelected));
    },
    applyAndClose() {
      const change = diffSelection(initialIds, draftIds);
      onClose();
      if (change.addedIds.length + change.removedIds.length > 0) onChange(draftIds, change);
    },
  };
}
