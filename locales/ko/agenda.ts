export const agenda = {
  type: {campaign: '체험단', sponsorship: '협찬', wedding: '웨딩'},
  event: {
    visit: '방문',
    visitWindowEnd: '방문 기간 마감',
    draftDeadline: '초안 마감',
    publish: '발행',
    reviewDeadline: '리뷰 마감',
  },
  platformDeadline: '{{platforms}} 마감',
  weddingCategory: {
    venue: '예식장',
    studio: '스튜디오',
    dress: '드레스',
    makeup: '메이크업',
    gifts: '예물 · 예단',
    household: '혼수',
    custom: '기타',
  },
  todo: '할 일',
  done: '완료',
  overdueCount: '기한 지남 {{overdueCount}}건',
  nothingDue: '오늘 할 일이 없어요.',
};
