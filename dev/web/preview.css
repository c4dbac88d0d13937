@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #dde2e6;
}

/* The transform makes the body the containing block of sheets, so they keep a phone's width. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* Phones draw no permanent scroll bars. */
* {
  scrollbar-width: none;
}
