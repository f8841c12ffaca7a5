export const account = {
  appName: '마감콕',
  tagline: '체험단부터 웨딩 준비까지, 마감만 콕.',
  legalNotice: '계속하면 만 14세 이상이며 아래 내용에 동의하는 것으로 봐요.',
  method: {
    email: '이메일',
    phone: '휴대폰',
  },
  name: {
    label: '이름',
    placeholder: '이름이나 블로그 닉네임',
    edit: '이름 바꾸기',
  },
  email: {
    label: '이메일 주소',
    password: '비밀번호',
    passwordRequired: '비밀번호를 입력해 주세요.',
    passwordRule: '{{minLength}}자 이상으로 정해 주세요.',
    showPassword: '비밀번호 보기',
    hidePassword: '비밀번호 숨기기',
    signIn: '로그인',
    signUp: '가입하기',
    showSignUp: '회원가입',
    showSignIn: '이미 계정이 있어요',
  },
  reset: {
    open: '비밀번호 찾기',
    title: '비밀번호 재설정',
    intro: '가입한 이메일로 재설정 링크를 보내 드려요.',
    send: '재설정 링크 받기',
    sentTitle: '메일함을 확인해 주세요',
    sentMessage:
      '아래 주소로 가입한 계정이 있으면 링크가 곧 도착해요. 보이지 않으면 스팸함도 확인해 주세요.',
    retry: '메일이 오지 않아요',
    back: '로그인으로 돌아가기',
  },
  phone: {
    label: '휴대폰 번호',
    signInHint: '처음 쓰는 번호라면 새 계정이 만들어져요.',
    linkHint: '인증한 번호로 아침 알림을 받고 로그인도 할 수 있어요.',
    sheetTitle: '휴대폰 인증',
    send: '인증번호 받기',
    code: '인증번호',
    codePlaceholder: '숫자 {{digitCount}}자리',
    codeHint:
      '{{phone}} 번호로 보냈어요. {{minuteCount}}분 안에 입력해 주세요.',
    incompleteCode: '인증번호 {{digitCount}}자리를 입력해 주세요.',
    verify: '인증하기',
    resend: '인증번호 다시 받기',
    resendIn: '{{secondCount}}초 뒤 다시 받기',
    change: '번호 바꾸기',
    add: '번호 등록하기',
    remove: '번호 삭제',
    removing: '번호 삭제 중',
    removeTitle: '휴대폰 번호를 삭제할까요?',
    removeMessage:
      '아침 알림이 꺼지고, 앞으로는 이메일로만 로그인할 수 있어요.',
    removeConfirm: '삭제',
  },
  error: {
    accountDeleted: '삭제된 계정이에요.',
    codeExpired: '인증번호가 만료됐어요. 인증번호를 다시 받아 주세요.',
    emailInUse: '이미 가입한 이메일이에요. 로그인해 주세요.',
    invalidCredentials: '이메일이나 비밀번호가 맞지 않아요.',
    invalidEmail: '이메일 주소를 확인해 주세요. 예: name@example.com',
    invalidPhone:
      '휴대폰 번호를 확인해 주세요. 해외 번호는 +와 국가번호부터 입력해 주세요.',
    invalidRequest:
      '요청을 처리하지 못했어요. 앱을 업데이트한 뒤 다시 시도해 주세요.',
    onlySignInMethod:
      '이 번호로만 로그인할 수 있어서 삭제할 수 없어요. 다른 번호로 바꿀 수는 있어요.',
    phoneInUse:
      '다른 계정에서 쓰는 번호예요. 번호를 바꾸거나, 로그아웃한 뒤 이 번호로 로그인해 주세요.',
    quotaExceeded: '오늘 쓸 수 있는 횟수를 다 썼어요. 내일 다시 시도해 주세요.',
    rateLimited:
      '요청이 너무 많아요. 잠시 뒤에 다시 시도하고, 계속 안 되면 내일 시도해 주세요.',
    tooManyAttempts: '여러 번 틀렸어요. 인증번호를 다시 받아 주세요.',
    unauthenticated: '로그인이 만료됐어요. 다시 로그인해 주세요.',
    unavailable:
      '서버에 연결하지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    weakPassword: '너무 쉬운 비밀번호예요. 더 길고 복잡하게 정해 주세요.',
    wrongCode: '인증번호가 맞지 않아요. 가장 최근에 받은 번호를 입력해 주세요.',
  },
  restore: {
    loading: {
      title: '계정을 불러오고 있어요',
      message: '저장해 둔 일정이 있으면 이 휴대폰으로 가져와요.',
    },
    offline: {
      title: '인터넷 연결이 필요해요',
      message: '처음 한 번은 연결해야 해요. 연결되면 바로 이어서 불러올게요.',
    },
    failed: {
      title: '계정을 불러오지 못했어요',
      message:
        '저장해 둔 일정은 그대로 있어요. 인터넷 연결과 휴대폰 저장 공간을 확인해 주세요.',
    },
    progress: '{{receivedCount}} / {{totalCount}}건',
  },
  onboarding: {
    title: '반가워요!',
    intro: '이름만 정하면 바로 시작할 수 있어요.',
    wedding: '결혼을 준비 중이라면',
    digest: '카카오톡 아침 알림 (선택)',
    consent: '아침 알림 받기에 동의해요',
    exampleName: '회원',
    start: '시작하기',
  },
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    message:
      '일정은 계정에 그대로 있어요. 다시 로그인할 때까지 이 휴대폰의 마감 알림과 위젯은 꺼져요.',
    unsynced_one:
      '아직 동기화하지 못한 변경이 {{count}}건 있어요. 이 휴대폰에 남겨 두었다가, 여기서 다시 로그인하면 동기화할게요.',
    unsynced_other:
      '아직 동기화하지 못한 변경이 {{count}}건 있어요. 이 휴대폰에 남겨 두었다가, 여기서 다시 로그인하면 동기화할게요.',
    failed: '로그아웃하지 못했어요. 다시 시도해 주세요.',
  },
  deletion: {
    label: '계정 삭제',
    title: '계정을 삭제할까요?',
    message:
      '캠페인, 정산 기록, 웨딩 체크리스트와 휴대폰 번호가 서버와 이 휴대폰에서 모두 지워지고, 되돌릴 수 없어요. 필요한 기록은 먼저 엑셀로 내보내 주세요.',
    confirm: '영구 삭제',
    done: '계정을 삭제했어요.',
    failed:
      '계정 삭제를 마치지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  },
};
