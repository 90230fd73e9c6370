const CREATED_AT = '2027-01-04T09:00:00.000Z';

export function buildPage(items: object[] = [], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildPublicUser(overrides = {}) {
  return {
    id: '2',
    displayName: 'Yacine',
    wilaya: 16,
    verified: 'none',
    ratingAvg: 0,
    ratingCount: 0,
    completedDeals: 0,
    cancelledDeals: 0,
    avgReplyMinutes: null,
    reliability: 'new',
    isDeleted: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAccount(overrides = {}) {
  return {
    ...buildPublicUser({ id: '1', displayName: 'Sara' }),
    phone: '+213551234567',
    email: null,
    isEmailConfirmed: false,
    language: 'en',
    role: 'member',
    isSuspended: false,
    blockedIds: [],
    alerts: { swapMatches: true, savedSearches: true, priceDrops: true },
    ...overrides,
  };
}

export function buildListingSummary(overrides = {}) {
  return {
    id: '10',
    sellerId: '2',
    title: 'iPhone 13 128 Go',
    priceDzd: 45_000,
    mode: 'both',
    status: 'active',
    photo: 'https://tebdila.example/media/a-1200x1600-808080.jpg',
    ...overrides,
  };
}

export function buildListing(overrides = {}) {
  const { photo, ...summary } = buildListingSummary();
  return {
    ...summary,
    seller: buildPublicUser(),
    description: '',
    category: 'phones',
    condition: 'good',
    swapWishes: null,
    wishCategories: [],
    photos: [photo],
    geo: { lat: 36.752, lng: 3.06, geohash: 'snd1hd' },
    wilaya: 16,
    reservedUntil: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
