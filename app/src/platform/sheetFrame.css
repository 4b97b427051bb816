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
