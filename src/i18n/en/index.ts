import { attachments } from './attachments';
import { auth } from './auth';
import { automations } from './automations';
import { chat } from './chat';
import { common } from './common';
import { conversations } from './conversations';
import { docs } from './docs';
import { fields } from './fields';
import { home } from './home';
import { members } from './members';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { outbox } from './outbox';
import { profile } from './profile';
import { projects } from './projects';
import { search } from './search';
import { tasks } from './tasks';
import { views } from './views';
import { workspaces } from './workspaces';

export const en = {
  attachments,
  auth,
  automations,
  chat,
  common,
  conversations,
  docs,
  fields,
  home,
  members,
  notifications,
  onboarding,
  outbox,
  profile,
  projects,
  search,
  tasks,
  views,
  workspaces,
};
