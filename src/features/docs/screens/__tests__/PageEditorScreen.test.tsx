import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setOnline, SPACE_ID } from '../../../../testing';
import { installFakeTimers } from '../../../../testing/timers';
import { pressButton } from '../../../../testing/userSteps';
import { renderDocs, SAVE_ROUTE, welcomePage } from './docsFixtures';
import { runCommand } from './FakeRichTextEditor';

jest.mock('../../editor/RichTextEditor', () => jest.requireActual('./FakeRichTextEditor'));

async function typeTitle(title: string) {
  await fireEvent.changeText(await screen.findByLabelText('Page title'), title);
}

async function renderEditedPage(title = 'My title') {
  const app = await renderDocs('Page');
  await pressButton('Edit');
  await typeTitle(title);
  return app;
}

beforeEach(installFakeTimers);

describe('saving', () => {
  it('sends the version that was edited, not one that arrived since', async () => {
    const { api, socket } = await renderEditedPage();
    await act(() => socket.emitPage({ ...welcomePage, version: 2 }));

    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests(SAVE_ROUTE)).toMatchObject([
        { body: { version: 1, title: 'My title' } },
      ]),
    );
  });

  it('opens a page created offline', async () => {
    await renderDocs('Docs');
    await setOnline(false);

    await pressButton('New page in Handbook');
    await typeTitle('Offline notes');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Offline notes' })).toBeOnTheScreen();
  });

  it('names the limit of a title that is too long', async () => {
    await renderEditedPage('🎉'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 200 characters/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('drafts', () => {
  it('keeps a draft across a restart', async () => {
    const { restartApp } = await renderEditedPage();

    await restartApp();
    await pressButton('Continue editing');

    expect(await screen.findByLabelText('Page title')).toHaveDisplayValue('My title');
  });

  async function saveOversizedPage() {
    const { api } = await renderEditedPage();
    api.failNextRequest(SAVE_ROUTE, 422, 'page_content_too_large');
    await pressButton('Save');
  }

  it('names the cause of a refused save', async () => {
    await saveOversizedPage();

    expect(await screen.findByText(/can hold up to 1 MB/)).toBeOnTheScreen();
  });

  it('returns a refused save to the drafts', async () => {
    await saveOversizedPage();

    await pressButton('Continue editing');
    expect(await screen.findByLabelText('Page title')).toHaveDisplayValue('My title');
  });

  it('saves the draft of a deleted page as a new page', async () => {
    const { api, socket } = await renderEditedPage();
    const changeSet = {
      scopeId: SPACE_ID,
      sinceRevision: 1,
      revision: 2,
      items: [],
      deletedIds: [welcomePage.id],
    };
    await act(() => socket.emitEvent({ type: 'page.updated', changeSet }));

    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('POST /docs')).toMatchObject([{ body: { title: 'My title' } }]),
    );
  });
});

describe('a version conflict', () => {
  async function renderConflict() {
    const app = await renderEditedPage();
    await act(() => app.socket.emitPage({ ...welcomePage, title: 'Their title', version: 2 }));
    app.api.failNextRequest(SAVE_ROUTE, 409, 'page_version_conflict');
    await pressButton('Save');
    await screen.findByText('Page changed by someone else');
    return app;
  }

  it('saves over the newer version on "Keep mine"', async () => {
    const { api } = await renderConflict();

    await pressButton('Keep mine');

    await waitFor(() =>
      expect(api.getRequests(SAVE_ROUTE)[1].body).toMatchObject({ version: 2, title: 'My title' }),
    );
  });

  it('shows the newer version on "Reload"', async () => {
    await renderConflict();

    await pressButton('Reload');

    expect(await screen.findByRole('heading', { name: 'Their title' })).toBeOnTheScreen();
  });

  it('keeps the unsent text as a draft on "Reload"', async () => {
    await renderConflict();

    await pressButton('Reload');
    await pressButton('Continue editing');

    expect(await screen.findByLabelText('Page title')).toHaveDisplayValue('My title');
  });
});

describe('the toolbar', () => {
  it('sends a format command to the editor', async () => {
    await renderDocs('PageEditor');

    await pressButton('Checklist');

    expect(runCommand).toHaveBeenLastCalledWith({ type: 'toggleFormat', format: 'taskList' });
  });

  it('completes a link typed without its scheme', async () => {
    await renderDocs('PageEditor');

    await pressButton('Link');
    await fireEvent.changeText(screen.getByLabelText('Web address or page title'), 'example.com');
    await pressButton('Add link');

    expect(runCommand).toHaveBeenLastCalledWith({
      type: 'setLink',
      url: 'https://example.com',
      text: 'example.com',
    });
  });
});
