import { screen, waitFor } from '@testing-library/react-native';

import { buildListingDetail } from '../../../../test/deal-responses';
import {
  buildDraft,
  createServicesWithDrafts,
  renderDraft,
  renderListingForm,
  stubPublishingRoutes,
} from '../../../../test/listing-stubs';
import { enterText, pressControl, readStoredSlice, renderApp } from '../../../../test/render-app';
import { buildAccount } from '../../../../test/response-factories';
import { setUpStubServer, StubError } from '../../../../test/stub-server';

const server = setUpStubServer();

beforeEach(() => stubPublishingRoutes(server));

describe('a new listing', () => {
  it("starts at the member's location", async () => {
    const services = renderListingForm(server);

    await enterText('Title', 'Guitar');

    await waitFor(() => expect(readStoredSlice(services, 'drafts').items[0].values.location.wilaya).toBe(16));
  });

  it('offers the autosaved draft after a restart', async () => {
    const services = renderListingForm(server);
    await enterText('Title', 'Guitar');
    await waitFor(() => expect(readStoredSlice(services, 'drafts').items).toHaveLength(1));
    screen.unmount();

    renderListingForm(server, {}, services);
    await pressControl('Resume');

    expect(await screen.findByDisplayValue('Guitar')).toBeOnTheScreen();
  });

  it('is refused when there are 20 drafts', async () => {
    const drafts = Array.from({ length: 20 }, (_, index) => buildDraft({ id: `draft-${index}` }));

    renderListingForm(server, {}, createServicesWithDrafts(...drafts));

    expect(await screen.findByText('Too many drafts')).toBeOnTheScreen();
  });

  it('is refused for a suspended member', async () => {
    renderApp(server, {
      account: buildAccount({ isSuspended: true }),
      route: { name: 'ListingForm', params: {} },
    });

    expect(await screen.findByText('You cannot publish')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  /** The draft has no price when its form opens, so the values that the form falls back to are invalid. */
  async function openPreview(...otherDrafts) {
    const services = createServicesWithDrafts(buildDraft({ values: { price: '' } }), ...otherDrafts);
    renderListingForm(server, { draftId: 'draft-1' }, services);
    await pressControl('Continue');
    await enterText('Price', '2');
    await pressControl('Preview');
    await screen.findByText('Looks good?');
    return services;
  }

  it('shows the price as the deck card will', async () => {
    await openPreview();

    expect(screen.getByText('2 millions')).toBeOnTheScreen();
  });

  it('deletes a discarded draft', async () => {
    const services = await openPreview();

    await pressControl('Close');
    await pressControl('Delete draft');

    await waitFor(() => expect(readStoredSlice(services, 'drafts').items).toEqual([]));
  });

  it('returns to the item step when a screen above it deletes the draft', async () => {
    let resolveUpload;
    const upload = new Promise(resolve => (resolveUpload = resolve));
    server.stubRoute('POST /media', () => upload);
    await openPreview(buildDraft({ id: 'draft-2', status: 'queued', values: { title: 'Guitar' } }));
    resolveUpload(new StubError(400, 'photo_corrupt'));
    await pressControl('View');

    await pressControl(/^Delete the draft .?City bicycle/);
    await pressControl('Delete draft');
    await pressControl('Back');

    expect(await screen.findByText('What are you offering?')).toBeOnTheScreen();
  });
});

describe('a submitted draft', () => {
  function stubSecondUpload(result) {
    server.stubRoute('POST /media', ({ body }) => (body === 'b.jpg' ? result : { url: '/media/a.jpg' }));
  }

  it('shows the progress of each photo', async () => {
    stubSecondUpload(new Promise(() => undefined));

    renderDraft(server, { status: 'queued' });

    await screen.findByRole('progressbar', { name: 'Photo 1 of 2', value: { now: 100 } });
    expect(screen.getByRole('progressbar', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('marks the photo that the server refused', async () => {
    stubSecondUpload(new StubError(400, 'photo_corrupt'));

    renderDraft(server, { status: 'queued' });

    expect(await screen.findByText('Photo 2 of 2 · Not sent')).toBeOnTheScreen();
  });

  it('is published on Retry after a failed upload', async () => {
    stubSecondUpload(new StubError(503, 'service_unavailable'));
    renderDraft(server, { status: 'queued' });
    await screen.findByText('Not sent yet');
    stubPublishingRoutes(server);

    await pressControl('Retry');

    expect(await screen.findByText('Your listing is live')).toBeOnTheScreen();
  });

  it('can be edited after a refusal', async () => {
    renderDraft(server, { status: 'failed', error: { code: 'photo_corrupt', isRecoverable: false } });

    await pressControl('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('City bicycle');
  });

  it.each([
    ['Your listing is live', buildListingDetail()],
    ['“City bicycle” was not sent.', new StubError(503, 'service_unavailable')],
  ])('shows the toast "%s" when its form is closed', async (expectedText, response) => {
    server.stubRoute('POST /listings', response);
    const services = createServicesWithDrafts(buildDraft({ status: 'queued' }));

    renderApp(server, { account: buildAccount(), services });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
