import { browsingSlice } from './browsing-slice';
import { addDeckPage, applySwipe } from './decks-slice';
import { addRecentSearch } from './recent-searches-slice';

function reduceActions(actions) {
  return actions.reduce((state, action) => browsingSlice.reducer(state, action), undefined);
}

function buildPageAction(ids: string[], { nextCursor = null, ...overrides } = {}) {
  const page = { items: ids.map(id => ({ id })), nextCursor };
  return addDeckPage({ deckName: 'nearby', criteriaKey: 'algiers', cursor: null, page, ...overrides });
}

function getItemIds(deck) {
  return deck.items.map(item => item.id);
}

describe('a deck of cards 1 and 2', () => {
  it.each([
    {
      name: 'the next page',
      action: buildPageAction(['2', '3'], { cursor: '20' }),
      expectedIds: ['1', '2', '3'],
    },
    {
      name: 'a reload of the first of several pages',
      action: buildPageAction(['9'], { nextCursor: '10' }),
      expectedIds: ['1', '9'],
    },
    { name: 'a reload of the only page', action: buildPageAction(['9']), expectedIds: ['9'] },
    {
      name: 'a first page of swiped listings',
      action: buildPageAction([], { nextCursor: '10' }),
      expectedIds: ['1', '2'],
    },
    {
      name: 'a first page for other criteria',
      action: buildPageAction(['9'], { criteriaKey: 'oran' }),
      expectedIds: ['9'],
    },
    {
      name: 'a later page for other criteria',
      action: buildPageAction(['9'], { criteriaKey: 'oran', cursor: '20' }),
      expectedIds: ['1', '2'],
    },
  ])('holds $expectedIds after $name', ({ action, expectedIds }) => {
    const { decks } = reduceActions([buildPageAction(['1', '2'], { nextCursor: '20' }), action]);

    expect(getItemIds(decks.nearby)).toEqual(expectedIds);
  });
});

it('keeps the stored deck bounded over 500 swipes', () => {
  const ids = Array.from({ length: 500 }, (_, index) => String(index));
  const actions = ids.flatMap((id, index) => [
    buildPageAction([id], { cursor: index === 0 ? null : id, nextCursor: String(index + 1) }),
    applySwipe({ deckName: 'nearby', swipe: { item: { id }, type: 'hide' } }),
  ]);

  const { decks } = reduceActions(actions);

  expect(decks.nearby).toMatchObject({ nextCursor: '500', items: [], removedIds: ids.slice(400) });
});

describe('the deck of matches', () => {
  it.each([
    { type: 'hide', expectedIds: [] },
    { type: 'save', expectedIds: ['1'] },
  ])('holds $expectedIds after a $type of card 1 in the nearby deck', ({ type, expectedIds }) => {
    const { decks } = reduceActions([
      buildPageAction(['1'], { deckName: 'matches' }),
      applySwipe({ deckName: 'nearby', swipe: { item: { id: '1' }, type } }),
    ]);

    expect(getItemIds(decks.matches)).toEqual(expectedIds);
  });
});

describe('recent searches', () => {
  it.each([
    {
      name: 'the latest spelling of a query',
      queries: ['velo', 'frigo', 'Vélo'],
      expectedQueries: ['Vélo', 'frigo'],
    },
    { name: 'the latest eight queries', queries: [...'abcdefghi'], expectedQueries: [...'ihgfedcb'] },
  ])('keeps $name', ({ queries, expectedQueries }) => {
    const { recentSearches } = reduceActions(queries.map(query => addRecentSearch(query)));

    expect(recentSearches).toEqual(expectedQueries);
  });
});
