// SCAFFOLD
export function EmailRegistrationScreen(): null {
  return null;
}
