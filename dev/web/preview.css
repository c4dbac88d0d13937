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

/* A drag on a phone selects no text. In a browser, a selection would cancel the drag. */
body {
  user-select: none;
}

#root {
  display: flex;
  height: 100%;
}

/* Phones draw no permanent scroll bars. */
* {
  scrollbar-width: none;
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 16px;
  background: #2b3137;
  color: #fff;
  font: 14px/20px sans-serif;
  text-decoration: none;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.system-banner:not([href]) {
  pointer-events: none;
}

.map-caption {
  position: absolute;
  inset-inline: 0;
  padding: 8px 16px;
  font: 12px sans-serif;
  pointer-events: none;
}

.date-time-input {
  padding: 12px;
  border: 1px solid #848e97;
  border-radius: 12px;
  font: 20px sans-serif;
}

.date-time-input.dark {
  color-scheme: dark;
}

/*
 * A phone keeps the layout of the screens below the top one. The browser's stack removes it with
 * display: none, which collapses a virtualized list and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
