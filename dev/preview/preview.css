/* Icons set their font inline. Everything else gets the stand-ins for the phone's system fonts. */
#root :not([style*='font-family']) {
  font-family: 'Preview Inter', 'Noto Sans CJK SC', 'PingFang SC', sans-serif;
}

body {
  user-select: none;
}

body.fake-media::after {
  content: 'Fake media · 模拟音视频';
  position: fixed;
  top: 0;
  left: 50%;
  padding: 0 8px;
  border-radius: 0 0 6px 6px;
  color: #92400e;
  font: 600 10px/14px sans-serif;
  background: #fde68a;
  transform: translateX(-50%);
  pointer-events: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
  outline: none;
}

/* The proportions of a phone's switch. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  inset: 3px auto auto 3px !important;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 23px !important;
}
