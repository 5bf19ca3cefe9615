import { useState } from 'react';

import type { Conversation, Project } from '../../../api/generated';
import type { Option } from '../../../components/OptionList';
import { useActiveProjects } from '../../../contexts/useActiveProjects';

interface ProjectSelection {
  /** Undefined when the user has no active project. */
  project: Project | undefined;
  fieldProps: {
    options: Option[];
    value: string | undefined;
    onChange: (projectId: string) => void;
  };
}

/** The state of a project field, which starts at the conversation's own project. */
export function useProjectSelection(conversation: Conversation): ProjectSelection {
  const projects = useActiveProjects();
  const [projectId, setProjectId] = useState(conversation.projectId);
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  const options = projects.map(({ id, name, isPrivate }): Option => ({
    value: id,
    label: name,
    icon: isPrivate ? 'lock-closed' : 'briefcase-outline',
  }));
  return { project, fieldProps: { options, value: project?.id, onChange: setProjectId } };
}
