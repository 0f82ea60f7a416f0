@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf') format('truetype');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f0f3f5;
  font-family: system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
}

#root {
  display: flex;
  flex-direction: column;
}

dialog[open] {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  overflow: hidden;
}

dialog::backdrop {
  background: none;
}

/* react-native-web makes every view and text a layer of its own, and each layer costs time in every frame. */
[data-one-layer],
[data-one-layer] * {
  position: static;
  z-index: auto;
}

/* Yellow shows on dark grounds and the dark edge on light ones, whatever the practice's colour. */
:focus-visible {
  z-index: 1 !important;
  outline: 3px solid #ffdd00 !important;
  box-shadow: 0 0 0 5px #1c2733 !important;
}

/* A heading takes focus only so that a screen reader starts there. */
[role='heading']:focus {
  outline: none !important;
  box-shadow: none !important;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #11171d;
  }
}

/* Narrower than 20 letters of the reader's own size: long German words must break somewhere. */
@media (max-width: 20em) {
  body {
    hyphens: auto;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}

/* Otherwise a call can end "Raum" on one line and "2" on the next. */
h1 {
  text-wrap-style: balance;
}
