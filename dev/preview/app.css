@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no layout width. */
* {
  scrollbar-width: none;
}

.picker-input {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid GrayText;
  border-radius: 8px;
  background: none;
  font: 16px Pretendard-Regular;
}
