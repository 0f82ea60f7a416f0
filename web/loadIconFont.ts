// The app's first import: the line is free while the rest of its script runs.
document.fonts.load('1em Feather').catch(() => {});
