export const home = {
  todayCount: '오늘 {{itemCount}}건',
  settings: '설정',
  addWithAi: 'AI로 추가',
  addManually: '직접 추가',
  section: {
    overdue: '기한 지남',
    today: '오늘',
    upcoming: '다가오는 7일',
    unbooked: '방문 예약 필요',
    undated: '마감일 미정',
    latePayments: '입금 지연',
  },
  bookVisit: '날짜 정하기',
  visitBy: '{{date}}까지 방문',
  noVisitDate: '방문일 미정',
  pendingImport: '아직 등록하지 않은 안내문이 있어요.',
  openImport: '이어서 등록하기',
  restoring: '일정을 불러오는 중이에요. {{receivedCount}} / {{totalCount}}',
  syncRejected: '동기화하지 못한 항목이 있어요. 설정에서 확인해 주세요.',
  empty: {
    title: '첫 캠페인을 추가해 보세요',
    message:
      '선정 안내문을 마감콕으로 공유하거나 ‘AI로 추가’에 붙여 넣으면 방문일과 마감일을 찾아 드려요. + 버튼으로 직접 입력할 수도 있어요.',
  },
};
