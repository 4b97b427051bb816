:root {
  --side-bar: 92px;
  --list: 320px;
}

/* SideBar's FULL_FROM. */
@media (min-width: 1280px) {
  :root {
    --side-bar: 208px;
    --list: 350px;
  }
}

.pane {
  position: absolute;
  inset: 0;
  outline: none;
  contain: strict;
}

/* Nothing in it is drawn or focusable, and unlike display: none, it comes back without a new layout. */
.pane[aria-hidden] {
  content-visibility: hidden;
  z-index: -1;
}

/* Before iOS 18. This hides it as well, but restyles all that is in it. */
@supports not (content-visibility: hidden) {
  .pane[aria-hidden] {
    visibility: hidden;
  }
}

.side-bar {
  position: absolute;
  inset: 0 auto 0 0;
  width: var(--side-bar);
  border-right-width: 1px;
  overflow: hidden auto;
}

.pane[data-place='beside-tabs'] {
  left: var(--side-bar);
}

.pane[data-place='list'] {
  left: var(--side-bar);
  width: var(--list);
}

.pane[data-place='list']:not([aria-hidden]) {
  border-right-width: 1px;
}

.pane[data-place='beside-list'] {
  left: calc(var(--side-bar) + var(--list));
}
