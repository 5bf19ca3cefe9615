export type WorkspaceLinkTarget = { workspaceId: string } & (
  | { type: 'workspace' }
  | { type: 'notifications' }
  | { type: 'project'; projectId: string }
  | { type: 'task'; projectId: string; taskId: string }
  | { type: 'conversation'; conversationId: string; messageId?: string; parentId?: string }
  | { type: 'page'; spaceId: string; pageId: string }
);

export type LinkTarget =
  { type: 'signIn'; token: string } | { type: 'invite'; inviteId: string } | WorkspaceLinkTarget;

export const LINK_PREFIX = 'crewfox://';

const PATH_TEMPLATES: Record<LinkTarget['type'], string> = {
  signIn: 'sign-in',
  invite: 'invites/:inviteId',
  workspace: 'workspaces/:workspaceId',
  notifications: 'workspaces/:workspaceId/notifications',
  project: 'workspaces/:workspaceId/projects/:projectId',
  task: 'workspaces/:workspaceId/projects/:projectId/tasks/:taskId',
  conversation: 'workspaces/:workspaceId/conversations/:conversationId',
  page: 'workspaces/:workspaceId/spaces/:spaceId/pages/:pageId',
};
const QUERY_PARAMETER_NAMES = ['token', 'messageId', 'parentId'];
const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:|crewfox:\/\/)\S/i;

/** Whether a message or a page may link to `url`. The server applies the same rule to pages. */
export function isAllowedLinkUrl(url: string): boolean {
  return ALLOWED_URL_PATTERN.test(url);
}

export function buildLink(target: LinkTarget): string {
  const parameters: Record<string, string | undefined> = target;
  const path = PATH_TEMPLATES[target.type].replace(
    /:(\w+)/g,
    (_, name: string) => parameters[name] ?? '',
  );
  const query = QUERY_PARAMETER_NAMES.flatMap((name) => {
    const value = parameters[name];
    return value ? `${name}=${encodeURIComponent(value)}` : [];
  }).join('&');
  return LINK_PREFIX + path + (query && `?${query}`);
}

function matchPath(template: string, path: string): Record<string, string> | null {
  const templateSegments = template.split('/');
  const segments = path.split('/').filter(Boolean);
  if (segments.length !== templateSegments.length) return null;

  const parameters: Record<string, string> = {};
  for (const [index, segment] of segments.entries()) {
    const templateSegment = templateSegments[index];
    if (templateSegment?.startsWith(':')) parameters[templateSegment.slice(1)] = segment;
    else if (templateSegment !== segment) return null;
  }
  return parameters;
}

/** Returns null unless `url` is `prefix` followed by one of the app's paths. */
export function parseLink(url: string, prefix = LINK_PREFIX): LinkTarget | null {
  if (!url.startsWith(prefix)) return null;
  const [path = '', queryString] = url.slice(prefix.length).split('?');
  const query = new URLSearchParams(queryString);

  for (const [type, template] of Object.entries(PATH_TEMPLATES)) {
    const parameters = matchPath(template, path);
    if (!parameters) continue;
    for (const name of QUERY_PARAMETER_NAMES) {
      const value = query.get(name);
      if (value) parameters[name] = value;
    }
    if (type === 'signIn' && !parameters.token) return null;
    return { type, ...parameters } as LinkTarget;
  }
  return null;
}
