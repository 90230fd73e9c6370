// SCAFFOLD
export function VerifyIdentityScreen(): null {
  return null;
}
