// SCAFFOLD
export function SignInScreen(): null {
  return null;
}
