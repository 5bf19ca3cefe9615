import { fireEvent, screen } from '@testing-library/react-native';

import { buildLocalFile, buildUser, renderComponent, setOnline } from '../../../testing';
import { AvatarEditor } from '../components/AvatarEditor';

async function renderEditor(avatarUrl = null) {
  const { api, device, store } = await renderComponent(<AvatarEditor />, {
    store: { user: buildUser({ avatarUrl }) },
  });
  const updateUser = (nextUrl) => (store.user = buildUser({ avatarUrl: nextUrl }));
  api.setHandler('PUT /me/avatar', () => updateUser('/uploads/avatar'));
  api.setHandler('DELETE /me/avatar', () => updateUser(null));
  device.filePicker.pickFiles.mockResolvedValue([buildLocalFile({ id: 'photo' })]);
  return api;
}

async function chooseOption(buttonName, optionText) {
  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await fireEvent.press(await screen.findByText(optionText));
}

it('makes the uploaded photo the avatar', async () => {
  const api = await renderEditor();

  await chooseOption('Add photo', 'Photo library');

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeVisible();
  expect(api.getRequests('PUT /me/avatar')[0].body).toEqual({ handle: 'handle-photo' });
});

it('explains a file that is not an image', async () => {
  const api = await renderEditor();
  api.failNextRequest('PUT /me/avatar', 422, 'not_an_image');

  await chooseOption('Add photo', 'File');

  expect(await screen.findByText(/isn’t a picture/)).toBeVisible();
});

it('removes the avatar', async () => {
  await renderEditor('/uploads/avatar');

  await chooseOption('Change photo', 'Remove photo');

  expect(await screen.findByRole('button', { name: 'Add photo' })).toBeVisible();
});

it('is disabled offline', async () => {
  await renderEditor();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});
