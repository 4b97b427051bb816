.pane {
  position: absolute;
  inset: 0;
  contain: strict;
}

/* Nothing in it is drawn or focusable, and unlike display: none, it comes back without a new layout. */
.pane[aria-hidden] {
  content-visibility: hidden;
  z-index: -1;
}
