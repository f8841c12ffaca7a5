export const widget = {
  remainder: '외 {{remainderCount}}건',
  outdated: '앱을 열어 일정을 새로 고쳐 주세요.',
  signedOut: '로그인하면 오늘 할 일이 보여요.',
};
