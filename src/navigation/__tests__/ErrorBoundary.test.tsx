import { screen } from '@testing-library/react-native';

import { AppText } from '../../components/AppText';
import { renderComponent } from '../../testing';
import { pressButton } from '../../testing/userSteps';

const RENDER_ERROR = new Error('render failed');
const Content = jest.fn();

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw RENDER_ERROR;
  });
});

it('reports a render error as a crash', async () => {
  const { device } = await renderComponent(<Content />);
  expect(device.crashReporter.reportCrash).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders the app again on Retry', async () => {
  await renderComponent(<Content />);
  Content.mockImplementation(() => <AppText>Recovered</AppText>);
  await pressButton('Retry');
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
