/*
 * React Native's defaults. :where() has no weight, so any style of a component wins.
 * `position: relative` is left out, since a browser paints and hit-tests each positioned element as a
 * layer of its own. The parent of an absolute element takes `layout.anchor`.
 */
:where(.view, .text) {
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
  padding: 0;
}

:where(.view) {
  display: flex;
  flex: none;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  background: none;
}

:where(.text) {
  display: inline;
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  /* A name in Arabic or Hebrew runs from the right. */
  unicode-bidi: plaintext;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.press-target {
  cursor: pointer;
  touch-action: manipulation;
}

/* A row's edge is also its list's, where an outline outside it would be cut off. */
.press-target:focus-visible {
  outline-offset: -2px;
}

@media (hover: hover) {
  :where(.press-target:enabled:hover) {
    border-radius: 10px;
    box-shadow: inset 0 0 0 100vmax rgb(124 143 144 / 12%);
  }
}

.press-target:active,
.press-target:disabled {
  opacity: 0.55;
}

.press-target:disabled {
  cursor: default;
}

/* An iPhone draws these as centred buttons of its own width, and with no height while they are empty. */
input:is([type='date'], [type='time']) {
  appearance: none;
  min-width: 0;
  margin: 0;
}

::-webkit-date-and-time-value {
  text-align: start;
}
