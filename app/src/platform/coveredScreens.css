/*
 * The web navigator hides a covered screen with display: none. Every row then measures 0,
 * and FlashList renders its whole list to fill the view. This keeps the screen's layout and
 * skips its rendering instead. It also keeps the keyboard's focus out of the other tabs.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}
