export const common = {
  tab: {
    Home: '홈',
    Calendar: '캘린더',
    Campaigns: '캠페인',
    Earnings: '수익',
    Wedding: '웨딩',
  },
  all: '전체',
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  edit: '수정',
  loading: '불러오는 중',
  ok: '확인',
  paste: '붙여넣기',
  restore: '복원',
  retry: '다시 시도',
  save: '저장',
  undo: '실행 취소',
  amountPlaceholder: '금액 (원)',
  clearField: '{{label}} 지우기',
  pick: {
    date: '날짜 선택',
    time: '시간 선택',
  },
  offline: '오프라인이에요. 변경 내용은 연결되면 동기화돼요.',
  saveFailed:
    '저장하지 못했어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
  syncFailed: '동기화하지 못했어요. 변경 내용은 이 휴대폰에 안전하게 있어요.',
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '입력한 내용이 사라져요.',
    confirm: '나가기',
    cancel: '계속 작성',
  },
  fieldError: {
    required: '꼭 입력해 주세요.',
    tooLong: '{{maxLength}}자까지 입력할 수 있어요. 지금은 {{length}}자예요.',
    invalidAmount: '0원 이상을 원 단위로 입력해 주세요. 예: 50,000 또는 5만',
    amountTooLarge: '100억 원까지 입력할 수 있어요.',
    invalidUrl: '링크를 확인해 주세요. 예: blog.naver.com/…',
  },
  recovery: {
    title: '문제가 생겼어요',
    renderFailed: '화면을 표시하지 못했어요. 저장한 일정은 그대로 있어요.',
    storageFailed:
      '저장된 일정을 열지 못했어요. 휴대폰 저장 공간을 확인해 주세요.',
    formatUnsupported:
      '더 새로운 버전에서 저장한 일정이에요. 앱을 업데이트해 주세요.',
  },
  clear: '지우기',
};
