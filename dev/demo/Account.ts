import createClient, { type Client } from 'openapi-fetch';

import type {
  Comment,
  CreateItemRequest,
  CreateProjectRequest,
  Item,
  paths,
  Project,
  Session,
  Tag,
  UpdateItemRequest,
  User,
} from '../../src/api/schema.gen';
import { findMailedCode } from './mailSink';

export type Profile = { email: string; displayName: string; timeZone: string; password: string };

/** Returns a typed API client that throws on any response other than 2xx. */
function createApiClient(serverUrl: string, token?: string): Client<paths> {
  const client = createClient<paths>({
    baseUrl: `${serverUrl}/api/v1`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const problem = await response.text();
      throw new Error(`${request.method} ${request.url} answered ${response.status}: ${problem}`);
    },
  });
  return client;
}

/** Returns the body of a response that must have one. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error('The response has no body.');
  return data;
}

/** Returns the request options that fill a route's `{id}` parameter. */
export function createIdParams({ id }: { id: string }): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

/** A signed-in user who acts through the HTTP API, for the demo and the end-to-end tests. */
export class Account {
  readonly api: Client<paths>;
  readonly token: string;
  readonly user: User;
  readonly id: string;
  readonly email: string;
  readonly password: string;

  private constructor(serverUrl: string, session: Session, password: string) {
    this.api = createApiClient(serverUrl, session.token);
    this.token = session.token;
    this.user = session.user;
    this.id = session.user.id;
    this.email = session.user.email;
    this.password = password;
  }

  static async signUp(serverUrl: string, profile: Profile): Promise<Account> {
    const api = createApiClient(serverUrl);
    await api.POST('/auth/codes', { body: { email: profile.email } });
    const code = await findMailedCode(serverUrl, profile.email);
    if (!code) throw new Error(`The mail sink holds no code for ${profile.email}.`);
    const session = await getData(api.POST('/auth/sign-up', { body: { ...profile, code } }));
    return new Account(serverUrl, session, profile.password);
  }

  async createProject(body: CreateProjectRequest, contributors: Account[] = []): Promise<Project> {
    const project = await getData(this.api.POST('/projects', { body }));
    for (const contributor of contributors) {
      const invitation = await this.invite(project, contributor.email);
      await contributor.api.POST('/invitations/{id}/accept', createIdParams(invitation));
    }
    return project;
  }

  invite(project: { id: string }, email: string): Promise<{ id: string }> {
    const body = { email };
    return getData(
      this.api.POST('/projects/{id}/invitations', { ...createIdParams(project), body }),
    );
  }

  createTag(project: { id: string }, name: string, color?: string): Promise<Tag> {
    const body = { name, color };
    return getData(this.api.POST('/projects/{id}/tags', { ...createIdParams(project), body }));
  }

  /** Creates a task unless `fields` names another type. */
  createItem(
    project: { id: string },
    fields: Partial<CreateItemRequest> & { title: string },
  ): Promise<Item> {
    const body = { type: 'task' as const, ...fields };
    return getData(this.api.POST('/projects/{id}/items', { ...createIdParams(project), body }));
  }

  getItem(item: { id: string }): Promise<Item> {
    return getData(this.api.GET('/items/{id}', createIdParams(item)));
  }

  /** Returns the first page of the project's items. */
  async listItems(project: { id: string }): Promise<Item[]> {
    return (await getData(this.api.GET('/projects/{id}/items', createIdParams(project)))).data;
  }

  updateItem(item: { id: string }, body: UpdateItemRequest): Promise<Item> {
    return getData(this.api.PATCH('/items/{id}', { ...createIdParams(item), body }));
  }

  createComment(item: { id: string }, text: string, mentionIds?: string[]): Promise<Comment> {
    const body = { text, mentionIds };
    return getData(this.api.POST('/items/{id}/comments', { ...createIdParams(item), body }));
  }
}
