import type { ReactElement } from 'react';
// SCAFFOLD
export function OwnWaitlists(): ReactElement | null {
  return null;
}
