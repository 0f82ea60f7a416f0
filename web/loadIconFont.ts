// The line is free once the app's script has run. Not while it runs: to note who asked, Chromium would parse it again.
queueMicrotask(() => void document.fonts.load('1em Feather').catch(() => {}));
