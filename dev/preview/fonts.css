/* One family per weight, named as in FONTS of styles/theme.ts. */
@font-face {
  font-family: Pretendard-Regular;
  src: url('../../assets/fonts/Pretendard-Regular.otf') format('opentype');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../assets/fonts/Pretendard-SemiBold.otf') format('opentype');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../../assets/fonts/Pretendard-Bold.otf') format('opentype');
}
