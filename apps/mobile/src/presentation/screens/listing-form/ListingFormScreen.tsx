// SCAFFOLD
export function ListingFormScreen(): null {
  return null;
}
