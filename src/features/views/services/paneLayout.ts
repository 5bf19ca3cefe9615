const CHAT_PANE_WIDTH = 352;
const TASK_PANE_WIDTH = 380;
const NARROW_PANE_WIDTH = 320;
/** From this width, both panes fit beside two board columns. */
const TWO_PANES_MIN_WIDTH = 1280;

interface PaneState {
  /** The width that the view and the panes share. */
  availableWidth: number;
  canDock: boolean;
  isTaskOpen: boolean;
}

interface PaneWidths {
  taskPaneWidth: number;
  chatPaneWidth: number;
  contentWidth: number;
}

/** Whether the chat is displayed without being asked for. Otherwise it yields to an open task. */
export function hasRoomForChat({ availableWidth, canDock, isTaskOpen }: PaneState): boolean {
  return canDock && (!isTaskOpen || availableWidth >= TWO_PANES_MIN_WIDTH);
}

export function getPaneWidths(state: PaneState, isChatOpen: boolean): PaneWidths {
  const isNarrow = isChatOpen && !hasRoomForChat(state);
  const taskPaneWidth = isNarrow ? NARROW_PANE_WIDTH : TASK_PANE_WIDTH;
  const chatPaneWidth = isNarrow ? NARROW_PANE_WIDTH : CHAT_PANE_WIDTH;
  const openPanesWidth = (state.isTaskOpen ? taskPaneWidth : 0) + (isChatOpen ? chatPaneWidth : 0);
  const contentWidth = state.availableWidth - (state.canDock ? openPanesWidth : 0);
  return { taskPaneWidth, chatPaneWidth, contentWidth };
}
