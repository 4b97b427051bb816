.long-list {
  flex: 1;
  overflow: hidden auto;
  /* Otherwise a row added at the top would arrive out of sight. */
  overflow-anchor: none;
  /* What changes inside needs no layout outside. */
  contain: strict;
}

.long-list > * {
  flex: none;
}
