export function NoticeImportScreen(): null {
  return null;
}
