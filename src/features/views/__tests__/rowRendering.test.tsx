import { act, screen } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';

import { AppText } from '../../../components/AppText';
import { buildTask } from '../../../testing';
import { renderProject, TASKS } from './renderProject';

// Every row renders its title with AppText, so its calls show which rows rendered.
jest.mock('../../../components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../../components/AppText').AppText),
}));

function getRenderedTitles() {
  return AppText.mock.calls
    .map(([{ children }]) => children)
    .filter((text) => /^Task \w+$/.test(text));
}

describe.each(['kanban', 'people', 'list', 'table'])('the %s view', (view) => {
  it('re-renders one row for one incoming change', async () => {
    const { socket } = await renderProject({ view });
    AppText.mockClear();

    await act(() => socket.emitTask({ ...TASKS[1], title: 'Task Renamed' }));
    await screen.findByText('Task Renamed');

    expect(getRenderedTitles()).toEqual(['Task Renamed']);
  });

  it('renders a bounded number of rows for 5,000 tasks', async () => {
    const tasks = range(5_000).map((order) => buildTask({ title: `Task ${order}`, order }));
    AppText.mockClear();

    await renderProject({ view, store: { tasks } });

    expect(screen.getByText('Task 0')).toBeOnTheScreen();
    expect(uniq(getRenderedTitles()).length).toBeLessThan(40);
  });
});
