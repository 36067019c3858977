/* Makes a browser viewport behave like a phone's screen. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

@media (min-height: 720px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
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

* {
  font-synthesis: none;
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* Approximates the phones' line breaking. react-native-web's white-space would reset it. */
div,
h1 {
  text-wrap-style: pretty !important;
}

input,
select,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so override the padding that reads it. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.system-bars::before,
.system-bars::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.system-bars::before {
  content: '9:41';
  top: 0;
  right: 8%;
  left: 10%;
  background: url('./statusIcons.svg') right / auto 0.75em no-repeat;
  color: white;
  font: calc(10px + var(--inset-top) / 8) / var(--inset-top)
    'PlusJakartaSans-Bold';
}

.system-bars::after {
  content: '';
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #11172b;
}
