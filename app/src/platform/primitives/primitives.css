/* React Native's defaults. :where() has no weight, so any style of a component wins. */
:where(.view, .text) {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
  padding: 0;
}

:where(.view) {
  z-index: 0;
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
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.press-target {
  cursor: pointer;
  touch-action: manipulation;
}

.press-target:active,
.press-target:disabled {
  opacity: 0.55;
}

.press-target:disabled {
  cursor: default;
}
