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
@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('../../src/assets/fonts/BarlowCondensed-SemiBold.ttf');
}
@font-face {
  font-family: BarlowCondensed-Bold;
  src: url('../../src/assets/fonts/BarlowCondensed-Bold.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: black;
  color-scheme: dark;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
textarea {
  field-sizing: content;
}
