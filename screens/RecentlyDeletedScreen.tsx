export function RecentlyDeletedScreen(): null {
  return null;
}
