import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../test/render-app';
import { setUpStubServer } from '../../../../test/stub-server';
import { createTestServices } from '../../../../test/test-services';

const server = setUpStubServer();
const renderError = new Error('Render failed');

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  // The first screen scrolls, and the crash state does not.
  services.components.KeyboardAwareScrollView = jest.fn(() => {
    throw renderError;
  });
  renderApp(server, { services, hasOwnPreferences: true });
  await screen.findByText('Something went wrong');
  return services;
}

it('reports a render error', async () => {
  const services = await renderCrashedApp();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it('renders the app again when the user recovers', async () => {
  const services = await renderCrashedApp();
  services.components.KeyboardAwareScrollView.mockImplementation(({ children }) => children);

  await pressControl('Back to the app');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
