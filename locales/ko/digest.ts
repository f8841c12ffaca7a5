// AlimTalk rejects a message that differs from its approved template. Submit the
// templates in docs/messaging.md again after changing any text outside `item`.
export const digest = {
  heading: '[마감콕] {{date}} 일정',
  greeting: '{{name}}님, 오늘 챙길 일정이에요.',
  footer:
    '마감콕 앱에서 신청하신 아침 알림으로, 일정이 있는 날마다 발송돼요. 앱 설정에서 끌 수 있어요.',
  button: '오늘 일정 보기',
  item: {
    today: '오늘',
    overdue: '{{dayCount}}일 지남',
    remainder: '외 {{itemCount}}건',
  },
  phoneCode: {
    subject: '마감콕 인증번호',
    text: '[마감콕] 인증번호는 {{code}}입니다. {{minuteCount}}분 안에 입력해 주세요.',
  },
};
