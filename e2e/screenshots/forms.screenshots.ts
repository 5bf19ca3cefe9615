import { mapValues } from 'es-toolkit';

import { setOffline } from '../support';
import { VIEWPORTS } from '../support/device';
import { createRequestInterceptor } from '../support/requestInterceptor';
import {
  buildChannelDetailsSteps,
  buildProjectMenuSteps,
  buildWorkspaceMenuSteps,
  getSeededLinkPaths,
  OPEN_FIELDS_STEPS,
  listSceneVariants,
  performSteps,
  type Scene,
} from '../support/scenes';
import {
  captureScreenshots,
  expect,
  captureCurrentState,
  SIZE_GROUPS,
  test,
} from '../support/screenshots';

interface FormScene extends Scene {
  fieldName?: string;
  text?: string;
  submitName: string;
}

const KEYBOARD_HEIGHT = 320;

/** A browser has no on-screen keyboard, so the window shrinks to the area above one. */
const KEYBOARD_VIEWPORTS = mapValues(VIEWPORTS, ({ width, height }) => ({
  width,
  height: height - KEYBOARD_HEIGHT,
}));

/** The dialogs that submit typed text to the server, without the outbox. */
const FORM_SCENES: FormScene[] = [
  {
    name: 'project',
    steps: [
      ['tab', 'Projects'],
      ['button', 'New project'],
    ],
    submitName: 'Create project',
  },
  {
    name: 'status',
    link: 'project',
    steps: [...buildProjectMenuSteps('Statuses'), ['button', 'New status']],
    submitName: 'Create status',
  },
  {
    name: 'field',
    link: 'project',
    steps: [...OPEN_FIELDS_STEPS, ['button', 'New field']],
    submitName: 'Create field',
  },
  {
    name: 'channel',
    link: 'channel',
    steps: buildChannelDetailsSteps(['button', 'Edit channel']),
    submitName: 'Save',
  },
  {
    name: 'space',
    steps: [
      ['tab', 'Docs'],
      ['button', 'New space'],
    ],
    submitName: 'Create space',
  },
  {
    name: 'invite',
    steps: [...buildWorkspaceMenuSteps('Members'), ['button', 'Invite people']],
    fieldName: 'E-mail addresses',
    text: 'noor@example.org',
    submitName: 'Send invite',
  },
  {
    name: 'workspace',
    steps: [...buildWorkspaceMenuSteps('Workspace settings'), ['button', /^Name/]],
    submitName: 'Save',
  },
  {
    name: 'password',
    steps: [
      ['button', 'Profile'],
      ['button', /^Password/],
    ],
    fieldName: 'New password',
    submitName: 'Save password',
  },
];

for (const { scene, size, sizes } of listSceneVariants(FORM_SCENES)) {
  const { name, fieldName = 'Name', text = 'Client review', submitName } = scene;

  test(`${name} form, ${size}`, async ({ jonas, openDevice }) => {
    const path = (await getSeededLinkPaths(jonas))[scene.link];
    const page = await openDevice(jonas, { size, path });
    await performSteps(page, scene);
    const dialog = page.getByRole('dialog').last();
    await dialog.getByRole('textbox', { name: fieldName, exact: true }).fill(text);
    await captureCurrentState(page, `form-${name}-keyboard`, sizes, {
      viewports: KEYBOARD_VIEWPORTS,
    });

    const { addRoutes, failRequests } = createRequestInterceptor(/./);
    await addRoutes(page.context());
    await dialog.getByRole('button', { name: submitName, exact: true }).click();
    await captureCurrentState(page, `form-${name}-saving`, sizes);

    failRequests();
    await expect(dialog.getByRole('alert')).toBeVisible();
    await captureScreenshots(page, `form-${name}-error`, sizes);

    await setOffline(page, true);
    await captureScreenshots(page, `form-${name}-offline`, sizes);
  });
}

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

  test(`composers with a keyboard, ${size}`, async ({ jonas, openDevice }) => {
    const linkPaths = await getSeededLinkPaths(jonas);
    for (const link of ['channel', 'task']) {
      const page = await openDevice(jonas, { size, path: linkPaths[link] });
      const name = link === 'task' ? 'Reply' : 'Message #';
      await page.getByRole('textbox', { name }).fill('Looks good to me');
      await captureCurrentState(page, `form-${link}-composer-keyboard`, sizes, {
        viewports: KEYBOARD_VIEWPORTS,
      });
    }
  });
}

test('page editor with a keyboard', async ({ jonas, openDevice }) => {
  const page = await openDevice(jonas, { path: (await getSeededLinkPaths(jonas)).page });
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Page content' }).getByText('One week before').click();
  await captureCurrentState(page, 'form-page-keyboard', undefined, {
    viewports: KEYBOARD_VIEWPORTS,
  });
});
