import type { CreateProjectRequest, ItemType, Recurrence } from '../../src/api/schema.gen';
import type { DemoPersonKey } from './people';

export type DemoItem = {
  title: string;
  type?: ItemType;
  body?: string;
  /** Days from today. Without `time`, the item is all-day. */
  dayOffset?: number;
  endDayOffset?: number;
  time?: string;
  endTime?: string;
  assignees?: DemoPersonKey[];
  tags?: string[];
  isDone?: boolean;
  /** Whether each entry is ticked, by its text. */
  checklist?: Record<string, boolean>;
  recurrence?: Recurrence;
  comments?: { author: DemoPersonKey; text: string; mentions?: DemoPersonKey[] }[];
};

export type DemoProject = {
  fields: CreateProjectRequest;
  owner: DemoPersonKey;
  contributors: DemoPersonKey[];
  invitedEmails?: string[];
  /** The color of each tag, by its name. */
  tags: Record<string, string>;
  items: DemoItem[];
  quickNotes?: { title: string; contentHtml: string; tags?: string[] }[];
};
