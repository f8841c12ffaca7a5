export function WeddingItemFormScreen(): null {
  return null;
}
