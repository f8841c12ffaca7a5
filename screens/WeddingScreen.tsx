export function WeddingScreen(): null {
  return null;
}
