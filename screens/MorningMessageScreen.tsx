export function MorningMessageScreen(): null {
  return null;
}
