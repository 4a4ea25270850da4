/* The page, and Inter under the family names that it has on a phone. */
@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scrollbar tracks nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* env(safe-area-inset-*) is zero in an iframe. These are the insets of frame.html's phone. */
.framed [style*='env(safe-area-inset-top)'] {
  padding: 47px 0 34px !important;
}

/* react-native-web draws a Switch as a track, a thumb and an input. These are a phone's sizes. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }
  > div:nth-child(2) {
    top: 2px;
    left: 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
  }
  &:has(:disabled) {
    opacity: 0.5;
  }
  &:has(:checked) > div:nth-child(2) {
    left: 22px !important;
  }
}

/* On a phone, a covered screen keeps its layout. Measured at 0 high, its sheet would collapse. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Unlike a phone, a browser scrolls a sheet's container to reveal a focused element. */
#root [style*='overflow: hidden;'] {
  overflow: clip !important;
}
