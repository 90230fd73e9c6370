// SCAFFOLD
export function SmsRegistrationScreen(): null {
  return null;
}
