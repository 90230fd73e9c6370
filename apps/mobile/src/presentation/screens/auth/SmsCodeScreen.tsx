// SCAFFOLD
export function SmsCodeScreen(): null {
  return null;
}
