/** Identifies a comment, reminder or attachment, and the item that it depends on. */
export interface ItemChildTarget {
  id: string;
  projectId: string;
  itemId: string;
}
