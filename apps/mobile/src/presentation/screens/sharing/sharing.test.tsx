import { act, screen, waitFor } from '@testing-library/react-native';

import { buildListingDetail } from '../../../../test/deal-responses';
import { pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { setUpStubServer } from '../../../../test/stub-server';
import { createTestServices } from '../../../../test/test-services';

const server = setUpStubServer();

describe('sharing', () => {
  it('passes a summary with the address of the listing page', async () => {
    server.stubRoute('GET /listings/10', buildListingDetail());
    const { links } = renderApp(server, { route: { name: 'ListingDetail', params: { listingId: '10' } } });

    await pressControl('Share');

    expect(links.shareUrl).toHaveBeenCalledWith({
      message: 'iPhone 13 128 Go, 4.5 millions on Tebdila',
      url: `${server.url}/l/10`,
    });
  });
});

describe('deep links', () => {
  function createLinkedServices() {
    const services = createTestServices();
    services.links.getInitialUrl.mockResolvedValue('tebdila://listing/10');
    return services;
  }

  function expectListingRequest() {
    return waitFor(() => expect(server.getRequests('GET /listings/10')).toHaveLength(1));
  }

  it('opens the listing from a cold start', async () => {
    renderApp(server, { services: createLinkedServices() });

    await expectListingRequest();
  });

  it('opens the listing of a web link while running', async () => {
    const { links } = renderApp(server);
    await waitFor(() => expect(links.onUrl).toHaveBeenCalled());

    act(() => links.onUrl.mock.lastCall[0](`${server.url}/l/10?fbclid=abc`));

    await expectListingRequest();
  });

  it('opens the listing after an onboarding that restarted the app', async () => {
    const services = renderApp(server, { services: createLinkedServices(), hasOwnPreferences: true });
    await waitFor(() => expect(readStoredSlice(services, 'preferences')?.linkedListingId).toBe('10'));
    screen.unmount();
    services.links.getInitialUrl.mockResolvedValue(null);
    renderApp(server, { services, hasOwnPreferences: true });

    await pressControl('Continue');
    await pressControl('Allow location');

    await expectListingRequest();
  });

  it('ignores the launch link after a restart for a language change', async () => {
    const { links } = renderApp(server, { services: createLinkedServices(), route: { name: 'SafetyTips' } });

    await waitFor(() => expect(links.onUrl).toHaveBeenCalled());

    expect(links.getInitialUrl).not.toHaveBeenCalled();
  });
});
