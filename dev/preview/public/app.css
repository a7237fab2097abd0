@font-face {
  font-family: 'Inter-Regular';
  src: url('/Inter-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('/Inter-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('/Inter-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('/Inter-ExtraBold.ttf');
  font-weight: 100 900;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #111216;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone shows neither scroll bar tracks nor a focus ring around text. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The insets of the phones that have these screen heights. */
.has-system-bars {
  --inset-top: 20px;
  --inset-bottom: 0px;
  --status-margin: 8px;
}

@media (min-height: 740px) {
  .has-system-bars {
    --inset-top: 47px;
    --inset-bottom: 34px;
    --status-margin: 32px;
  }
}

@media (min-height: 900px) {
  .has-system-bars {
    --inset-top: 59px;
  }
}

/* SafeAreaProvider measures the padding of an element styled with env(), which a page cannot set. */
.has-system-bars body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and home indicator are black over light content and white over dark content. */
.has-system-bars body::before,
.has-system-bars body::after {
  content: '';
  position: fixed;
  z-index: 2147483647;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.has-system-bars body::before {
  inset: 0 var(--status-margin) auto;
  height: var(--inset-top);
  mask:
    url('/status-time.svg') 6px 60% no-repeat,
    url('/status-icons.svg') right 60% no-repeat;
}

.has-system-bars body::after {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}
