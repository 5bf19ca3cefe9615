import { buildLink, parseLink } from '../links';

it.each([
  { type: 'signIn', token: 'a+b/c=' },
  { type: 'invite', inviteId: 'i1' },
  { type: 'notifications', workspaceId: 'w1' },
  { type: 'project', workspaceId: 'w1', projectId: 'p1' },
  { type: 'task', workspaceId: 'w1', projectId: 'p1', taskId: 't1' },
  {
    type: 'conversation',
    workspaceId: 'w1',
    conversationId: 'c1',
    messageId: 'm2',
    parentId: 'm1',
  },
  { type: 'page', workspaceId: 'w1', spaceId: 's1', pageId: 'p1' },
])('parses the $type link that it builds', (target) => {
  expect(parseLink(buildLink(target))).toEqual(target);
});

it('builds a link in the app’s scheme', () => {
  const target = { type: 'conversation', workspaceId: 'w1', conversationId: 'c1', messageId: 'm1' };
  expect(buildLink(target)).toBe('crewfox://workspaces/w1/conversations/c1?messageId=m1');
});

it.each([
  'https://example.com/workspaces/w1',
  'crewfox://',
  'crewfox://sign-in',
  'crewfox://workspaces/w1/projects',
])('rejects %s', (url) => {
  expect(parseLink(url)).toBeNull();
});
