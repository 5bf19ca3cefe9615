import type { WorkspaceLinkTarget } from '../utils/links';
import type { TabName, WorkspaceParamList, WorkspaceRouteName } from './routes';

export type LinkRoute = {
  [Name in WorkspaceRouteName]: { tabName: TabName; name: Name; params?: WorkspaceParamList[Name] };
}[WorkspaceRouteName];

/** With `hasPanes`, the route shows `target` beside its list or board where it can. */
export function getLinkRoute(target: WorkspaceLinkTarget, hasPanes: boolean): LinkRoute {
  switch (target.type) {
    case 'workspace':
      return { tabName: 'HomeTab', name: 'Home' };
    case 'notifications':
      return { tabName: 'HomeTab', name: 'Notifications' };
    case 'project':
      return { tabName: 'ProjectsTab', name: 'Project', params: { projectId: target.projectId } };
    case 'task': {
      const params = { projectId: target.projectId, taskId: target.taskId };
      return { tabName: 'ProjectsTab', name: hasPanes ? 'Project' : 'Task', params };
    }
    case 'page': {
      const params = { spaceId: target.spaceId, pageId: target.pageId };
      return { tabName: 'DocsTab', name: hasPanes ? 'Docs' : 'Page', params };
    }
    case 'conversation': {
      const { conversationId, messageId, parentId } = target;
      if (parentId)
        return {
          tabName: 'ChatTab',
          name: 'Thread',
          params: { conversationId, parentId, messageId },
        };
      if (hasPanes && !messageId)
        return { tabName: 'ChatTab', name: 'Chat', params: { conversationId } };
      return { tabName: 'ChatTab', name: 'Conversation', params: { conversationId, messageId } };
    }
  }
}
