export const campaignList = {
  search: '캠페인 검색',
  searchPlaceholder: '제목, 업체, 사이트, 메모 검색',
  status: '상태',
  platform: '플랫폼',
  site: '사이트',
  open: '진행 중',
  resultCount_one: '{{count}}건',
  resultCount_other: '{{count}}건',
  noMatch: {
    title: '찾는 캠페인이 없어요',
    message: '검색어나 필터를 바꿔 보세요.',
    reset: '검색과 필터 지우기',
  },
};
