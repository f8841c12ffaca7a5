export const reminders = {
  channelName: '마감 알림',
  dueToday: '오늘 마감이에요',
  dueTomorrow: '내일 마감이에요',
  dueInDays: '마감까지 {{dayCount}}일 남았어요',
  severalDue: '마감 {{deadlineCount}}건이 다가와요',
};
