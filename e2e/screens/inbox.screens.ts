import { createConversation, sendMessage, sendTextMessage } from '@tebdila/server/test/chat-factory';
import { createCashOffer, reserveListing } from '@tebdila/server/test/deal-factory';
import { uploadVoice } from '@tebdila/server/test/media-factory';
import { createUser } from '@tebdila/server/test/user-factory';

import { getButton, test } from '../support/fixtures';
import { createSampleListing } from '../support/photos';
import { captureScreen, failRequests, stallRequests } from '../support/screens';

const route = { name: 'Tabs', params: { screen: 'Inbox' } };
const LONG_TITLE = 'Canapé trois places en velours vert, très peu servi, avec deux coussins assortis';

test('chat list', async ({ server, openPhone, t }) => {
  const [user, sara, mehdi, lina, karim] = await Promise.all(
    ['Yacine', 'Sara', 'مهدي', 'Lina', 'Abdelkarim Benabderrahmane El Djazairi'].map(displayName =>
      createUser(server, { displayName }),
    ),
  );
  const phone = await openPhone({ user, route });
  await phone.getByText(t('inbox.emptyTitles.all')).waitFor();
  await captureScreen(phone, 'inbox-empty');

  const sofa = await createSampleListing(karim, 'sofa', { title: LONG_TITLE, priceDzd: 500_000_000 });
  await reserveListing(karim, user, sofa);
  const listing = await createSampleListing(user, 'phone');
  await sendTextMessage(user, (await createConversation(lina, listing)).id, 'The battery is at 91%');
  const { id: conversationId } = await createConversation(mehdi, listing);
  await sendMessage(mehdi, { conversationId, type: 'voice', mediaUrl: await uploadVoice(mehdi) });
  await createCashOffer(sara, listing);
  await phone.reload();
  await phone.getByRole('tab', { name: t('tabs.inbox') }).click();
  await phone.getByText('Lina').waitFor();
  await captureScreen(phone, 'inbox-chats');

  await phone.context().setOffline(true);
  await captureScreen(phone, 'inbox-offline');
  await phone.context().setOffline(false);

  await failRequests(phone, '/conversations');
  await phone.getByRole('tab', { name: t('inbox.filters.buying') }).click();
  await phone.getByText(t('states.errorTitle')).waitFor();
  await captureScreen(phone, 'inbox-error');

  await stallRequests(phone, '/conversations');
  await phone.getByRole('tab', { name: t('inbox.filters.selling') }).click();
  await captureScreen(phone, 'inbox-loading');
});

test('signed-out inbox', async ({ openPhone, t }) => {
  const phone = await openPhone({ route });
  await getButton(phone, t('common.signIn')).waitFor();
  await captureScreen(phone, 'inbox-signed-out');
});
