import type { PublicUser } from '@tebdila/domain/schemas/user';

// SCAFFOLD
export function ReliabilitySheet(_props: {
  member: Omit<PublicUser, 'verified'>;
  onClose: () => void;
}): null {
  return null;
}
