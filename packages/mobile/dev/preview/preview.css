@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* A phone draws neither scroll bars that take space nor a ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A covered screen keeps its layout, as on a phone, so its sheet keeps its height. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.system-bars {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  color: light-dark(#1c1c1c, #ffffff);
  font: 13px Inter-SemiBold;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 10px;
}

.status-bar::before {
  content: attr(data-time);
}

[data-notch='true'] .status-bar {
  padding: 0 32px 0 42px;
  font-size: 16px;
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: 8px auto;
  border-radius: 3px;
  background: currentColor;
}

.reminder-banner {
  position: fixed;
  inset: 54px 10px auto;
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#f2f2f7, #3a3a3e);
  box-shadow: 0 8px 30px #00000040;
  font: 14px/19px Inter-Regular;
  text-align: left;
  cursor: pointer;
}

.reminder-banner strong {
  font: 15px Inter-SemiBold;
}

.date-time-picker {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f2f2f7, #2c2c2e);
  font: 17px Inter-Medium;
}
