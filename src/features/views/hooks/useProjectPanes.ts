import { useFocusEffect, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Project } from '../../../api/generated';
import { usePreference } from '../../../sync';
import { sizes, useLayout } from '../../../theme';
import { getPaneWidths, hasRoomForChat } from '../services/paneLayout';

interface ProjectPanes extends ReturnType<typeof getPaneWidths> {
  isChatOpen: boolean;
  toggleChat: () => void;
  /** Handles Android's back button and the backdrop while the chat is open. */
  dismissTopPane: () => void;
  openTask: (taskId: string) => void;
  closeTask: () => void;
}

/** The task and chat panes. On a compact window each is a route of its own instead. */
export function useProjectPanes(project: Project, openTaskId: string | undefined): ProjectPanes {
  const { id: projectId, conversationId } = project;
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Project'>>();
  const { isCompact, isExpanded } = useLayout();
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isChatDocked, setIsChatDocked] = usePreference('isProjectChatDocked', true);
  const [isChatRequested, setIsChatRequested] = useState(false);

  const paneState = {
    availableWidth: windowWidth - insets.left - insets.right - (isExpanded ? sizes.railWidth : 0),
    canDock: isExpanded,
    isTaskOpen: openTaskId !== undefined,
  };
  const [isChatOpen, setIsChatOpen] = hasRoomForChat(paneState)
    ? [isChatDocked, setIsChatDocked]
    : [isChatRequested && !isCompact, setIsChatRequested];

  const toggleChat = () => {
    if (isCompact) navigation.navigate('Conversation', { conversationId });
    else setIsChatOpen(!isChatOpen);
  };

  // Every row depends on this function's identity.
  const openTask = useCallback(
    (taskId: string) => {
      if (isCompact) navigation.navigate('Task', { projectId, taskId });
      else navigation.setParams({ taskId });
    },
    [isCompact, navigation, projectId],
  );

  // A link, a rotation or split screen can leave `openTaskId` set on a compact window.
  useFocusEffect(
    useCallback(() => {
      if (!isCompact || openTaskId === undefined) return;
      navigation.setParams({ taskId: undefined });
      openTask(openTaskId);
    }, [isCompact, navigation, openTask, openTaskId]),
  );

  const closeTask = () => {
    navigation.setParams({ taskId: undefined });
    if (isChatOpen) setIsChatDocked(true);
    setIsChatRequested(false);
  };

  // A chat that docks by default is part of the screen, so going back does not close it first.
  const dismissTopPane = () => {
    if (!hasRoomForChat(paneState)) setIsChatRequested(false);
    else if (paneState.isTaskOpen) closeTask();
    else navigation.goBack();
  };

  return {
    ...getPaneWidths(paneState, isChatOpen),
    isChatOpen,
    toggleChat,
    dismissTopPane,
    openTask,
    closeTask,
  };
}
