import type { Coordinates } from '@tebdila/domain/geo';

export const TEST_PASSWORD = 'tebdila-demo';

export interface DemoMember {
  email: string;
  displayName: string;
  wilaya: number;
  geo: Coordinates;
}

function defineMember(
  login: string,
  displayName: string,
  wilaya: number,
  [lat, lng]: [number, number],
): DemoMember {
  return { email: `${login}@tebdila.example`, displayName, wilaya, geo: { lat, lng } };
}

export const DEMO_MEMBERS = {
  seller: defineMember('seller', 'Yacine', 16, [36.746, 3.045]),
  buyer: defineMember('buyer', 'Sara', 16, [36.728, 3.085]),
  reviewer: defineMember('reviewer', 'Nadia', 16, [36.77, 3.05]),
  amina: defineMember('amina', 'أمينة', 16, [36.768, 3.03]),
  karim: defineMember('karim', 'Karim', 16, [36.735, 3.05]),
  mehdi: defineMember('mehdi', 'Mehdi', 16, [36.72, 3.18]),
  lina: defineMember('lina', 'Lina', 16, [36.767, 2.96]),
  houari: defineMember('houari', 'Houari', 31, [35.7, -0.62]),
  samir: defineMember('samir', 'سمير', 25, [36.35, 6.62]),
};

export type DemoMemberName = keyof typeof DEMO_MEMBERS;

export const TEST_LOGINS = [DEMO_MEMBERS.seller, DEMO_MEMBERS.buyer, DEMO_MEMBERS.reviewer];
