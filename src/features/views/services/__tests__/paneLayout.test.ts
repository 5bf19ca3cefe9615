import { getPaneWidths, hasRoomForChat } from '../paneLayout';

const LANDSCAPE = { availableWidth: 1100, canDock: true, isTaskOpen: false };

describe('hasRoomForChat', () => {
  it('is false while a task is open on an 11-inch tablet', () => {
    expect(hasRoomForChat({ ...LANDSCAPE, isTaskOpen: true })).toBe(false);
  });

  it('is true while a task is open on a 13-inch tablet', () => {
    expect(hasRoomForChat({ ...LANDSCAPE, availableWidth: 1286, isTaskOpen: true })).toBe(true);
  });
});

describe('getPaneWidths', () => {
  it('subtracts a docked pane from contentWidth', () => {
    expect(getPaneWidths(LANDSCAPE, true).contentWidth).toBe(748);
  });

  it('narrows both panes when the chat is requested beside a task', () => {
    expect(getPaneWidths({ ...LANDSCAPE, isTaskOpen: true }, true)).toEqual({
      taskPaneWidth: 320,
      chatPaneWidth: 320,
      contentWidth: 460,
    });
  });

  it('subtracts nothing for a pane that slides over the content', () => {
    const state = { availableWidth: 820, canDock: false, isTaskOpen: true };

    expect(getPaneWidths(state, false).contentWidth).toBe(820);
  });
});
