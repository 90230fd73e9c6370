// SCAFFOLD
export function MemberProfileScreen(): null {
  return null;
}
