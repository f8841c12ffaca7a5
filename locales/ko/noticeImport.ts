export const noticeImport = {
  title: 'AI로 추가',
  textLabel: '안내문',
  placeholder: '선정 안내문이나 협찬 메시지를 붙여 넣어 주세요.',
  shareTip: '카카오톡이나 브라우저에서 ‘공유 → 마감콕’을 눌러도 돼요',
  analyse: '분석하기',
  analysing: '분석하는 중',
  cleared: '안내문을 지웠어요',
  offline: '인터넷에 연결하면 분석할 수 있어요. 직접 추가는 지금도 돼요.',
  tooLong:
    '{{excessLength}}자를 줄여야 분석할 수 있어요. 나누어 붙여 넣어도 돼요.',
  keptLink: '공고 링크로 함께 저장해요: {{url}}',
  waitingCount_one: '다른 안내문 {{count}}개가 기다리고 있어요.',
  waitingCount_other: '다른 안내문 {{count}}개가 기다리고 있어요.',
  showNext: '다음 안내문 보기',
  result: {
    truncated:
      '한 번에 {{maxDraftCount}}건까지만 읽었어요. 나머지는 따로 붙여 넣어 주세요.',
    noCampaign:
      '이 글에서는 캠페인을 찾지 못했어요. 안내문 전체를 붙여 넣거나 직접 추가해 주세요.',
    linkOnly:
      '링크만으로는 일정을 읽을 수 없어요. 공고 내용을 복사해 붙여 넣어 주세요.',
    unreadable: '날짜를 읽지 못했어요. 직접 추가해 주세요.',
    quotaExceeded:
      '분석은 하루 {{maxAnalysisCount}}번까지 할 수 있어요. 내일 다시 하거나 직접 추가해 주세요.',
    unavailable:
      '서버가 응답하지 않아요. 글은 그대로 있으니 다시 분석해 주세요.',
  },
  foundCount_one: '일정 {{count}}건을 찾았어요',
  foundCount_other: '일정 {{count}}건을 찾았어요',
  notSavedYet: '등록을 누르기 전에는 저장되지 않아요',
  confirm: '등록',
  update: '업데이트',
  discard: '버리기',
  discarded: '찾은 일정을 버렸어요',
  previousValue: '변경 전: {{value}}',
  whichYear: '안내문에 연도가 없어요. 어느 날짜가 맞나요?',
  missingDeadline: '마감일을 찾지 못했어요. 수정을 눌러 입력해 주세요.',
  match: {
    found: '진행 중인 ‘{{title}}’ 캠페인과 같아 보여요.',
    unchanged: '‘{{title}}’ 캠페인에 이미 같은 내용이 있어요.',
    choice: '등록 방법',
    update: '기존 캠페인에 반영',
    addNew: '새 캠페인으로',
  },
};
