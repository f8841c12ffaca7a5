export const calendar = {
  today: '오늘',
  typeFilter: '일정 종류',
  scope: '목록 범위',
  day: '일',
  month: '월',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  itemCount_one: '{{count}}건',
  itemCount_other: '{{count}}건',
  holiday: '{{name}}',
  selected: '선택됨',
  weekdays: '일,월,화,수,목,금,토',
  empty: {
    day: '이 날은 일정이 없어요.',
    month: '이 달은 일정이 없어요.',
  },
  add: '일정 추가',
};
