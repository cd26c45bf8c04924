import { randomUUID } from 'node:crypto';

import type { CreateItemRequest, Item, Project, Tag } from '../../src/api/schema.gen';
import { type Account, createIdParams } from './Account';
import type { DemoItem, DemoProject } from './demoProject';
import type { DemoPersonKey } from './people';
import { getAllDayValue, getTimedValue } from './relativeDates';

export type DemoAccounts = Record<DemoPersonKey, Account>;
export type SeededProject = Project & { tags: Tag[]; items: Item[] };

function getSchedule(item: DemoItem, timeZone: string): Partial<CreateItemRequest> {
  if (item.dayOffset === undefined) return {};
  const getValue = (dayOffset: number, time?: string): string =>
    time ? getTimedValue(timeZone, dayOffset, time) : getAllDayValue(timeZone, dayOffset);
  const allDay = item.time === undefined;
  const startAt = getValue(item.dayOffset, item.time);
  if (item.type !== 'event') return { allDay, dueAt: startAt };
  return { allDay, startAt, endAt: getValue(item.endDayOffset ?? item.dayOffset, item.endTime) };
}

/** Creates `definition` through the API, with its dates relative to today. */
export async function seedProject(
  accounts: DemoAccounts,
  definition: DemoProject,
): Promise<SeededProject> {
  const owner = accounts[definition.owner];
  const contributors = definition.contributors.map((key) => accounts[key]);
  const project = await owner.createProject(definition.fields, contributors);
  for (const email of definition.invitedEmails ?? []) await owner.invite(project, email);
  const tags = await Promise.all(
    Object.entries(definition.tags).map(([name, color]) => owner.createTag(project, name, color)),
  );
  const getUserIds = (keys: DemoPersonKey[] = []): string[] => keys.map((key) => accounts[key].id);
  const getTagIds = (names: string[] = []): string[] =>
    tags.filter((tag) => names.includes(tag.name)).map((tag) => tag.id);

  const items: Item[] = [];
  for (const demoItem of definition.items) {
    const item = await owner.createItem(project, {
      type: demoItem.type ?? 'task',
      title: demoItem.title,
      body: demoItem.body,
      recurrence: demoItem.recurrence,
      assigneeIds: getUserIds(demoItem.assignees),
      tagIds: getTagIds(demoItem.tags),
      checklist: Object.entries(demoItem.checklist ?? {}).map(([text, done]) => ({
        id: randomUUID(),
        text,
        done,
      })),
      ...getSchedule(demoItem, owner.user.timeZone),
    });
    for (const { author, text, mentions } of demoItem.comments ?? []) {
      await accounts[author].createComment(item, text, getUserIds(mentions));
    }
    if (demoItem.isDone) {
      const assignee = accounts[demoItem.assignees?.[0] ?? definition.owner];
      await assignee.updateItem(item, { status: 'completed' });
    }
    items.push(item);
  }

  for (const { title, contentHtml, tags: tagNames } of definition.quickNotes ?? []) {
    await owner.api.POST('/projects/{id}/quick-notes', {
      ...createIdParams(project),
      body: {
        id: randomUUID(),
        title,
        contentHtml,
        viewScope: 'project',
        tagIds: getTagIds(tagNames),
      },
    });
  }
  return { ...project, tags, items };
}
