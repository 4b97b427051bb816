.sheet {
  position: absolute;
  inset: 0;
  justify-content: flex-end;
  outline: none;
  contain: strict;
}

.sheet-scrim {
  position: absolute;
  inset: 0;
}

.sheet-content {
  flex-shrink: 1;
  overflow: hidden auto;
  overscroll-behavior: contain;
}

.sheet-footer {
  gap: inherit;
}

/* keepAboveKeyboard sets the attribute. */
[data-keyboard] .sheet-footer {
  position: sticky;
  bottom: 0;
  margin-block: -8px;
  padding-block: 8px;
  background: var(--ground);
}

[data-keyboard] .sheet-content {
  scroll-padding-bottom: 68px;
}
