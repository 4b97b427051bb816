:root {
  --ground: #0c1112;
  --paper: #182022;
  --text: #eef2f1;
  --quiet: #9badaf;
  --deep-teal: #14555a;
  --teal: #5cc2c7;
  --serif:
    'Iowan Old Style', 'Palatino Linotype', Palatino, Georgia, 'Noto Serif',
    serif;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
  overscroll-behavior: none;
}

main {
  position: fixed;
  overflow: hidden;
  inset: 0;
  padding: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
  background: radial-gradient(ellipse at center, #14555a30, transparent 70%);
  text-align: center;
}

h1 {
  font: 400 clamp(20px, 2.2vw, 28px) / 1.25 var(--serif);
}

svg {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button {
  min-width: 48px;
  height: 48px;
  padding: 0;
  border: 1px solid var(--deep-teal);
  border-radius: 24px;
  background: none;
  color: var(--teal);
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  transition:
    background 150ms,
    opacity 150ms;
  -webkit-tap-highlight-color: transparent;
}

button:active {
  background: var(--deep-teal);
}

@media (hover: hover) {
  button:enabled:hover {
    background: #14555a80;
  }
}

button:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 2px;
}

button:disabled {
  opacity: 0.3;
  cursor: default;
}

button svg {
  width: 24px;
  stroke-width: 1.5;
  vertical-align: middle;
}

#album {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
}

header {
  padding: 24px 24px 8px;
}

#business {
  margin-bottom: 4px;
  overflow: hidden;
  color: var(--teal);
  font-size: 12px;
  letter-spacing: 0.16em;
  text-overflow: ellipsis;
  text-transform: uppercase;
  white-space: nowrap;
}

#title {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

#stage {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 16px clamp(8px, 3vw, 64px);
  cursor: pointer;
  touch-action: pinch-zoom;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#stage.zoomed {
  touch-action: auto;
}

/* Touches land on the stage, so a long press or a right click offers no image to save. */
#book {
  flex: none;
  min-width: 0 !important;
  min-height: 0 !important;
  pointer-events: none;
  transition: transform 400ms ease-out;
}

#book.at-front {
  transform: translateX(-25%);
}

#book.at-back {
  transform: translateX(25%);
}

.leaf {
  overflow: hidden;
  background: var(--paper);
}

.leaf img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.leaf.left img,
.leaf.right img {
  width: 200%;
}

.leaf.right img {
  margin-left: -100%;
}

.leaf:empty:not(.blank)::before {
  content: '';
  position: absolute;
  inset: calc(50% - 12px);
  border: 1px solid var(--deep-teal);
  border-top-color: var(--teal);
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

/* The shade of the fold. */
.leaf::after {
  content: '';
  position: absolute;
  inset: 0;
  background: linear-gradient(
    var(--from-fold, to right),
    #0003,
    #0000000d 1.5%,
    transparent 5%
  );
}

.facing .leaf.--left {
  --from-fold: to left;
}

footer {
  position: relative;
  padding: 8px 16px 24px;
}

nav {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

#counter {
  min-width: 96px;
  color: var(--quiet);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.06em;
}

#hint {
  position: absolute;
  inset: auto 0 100%;
  color: var(--quiet);
  font-size: 13px;
  pointer-events: none;
}

#hint:not(:empty) {
  padding: 4px 16px;
  background: var(--ground);
}

@media (orientation: portrait) and (max-width: 600px) {
  .spreads #hint:empty::before {
    content: 'Turn your phone sideways for a closer look.';
  }
}

/* A phone on its side: one low bar, and the rest for the album. */
@media (max-height: 480px) and (orientation: landscape) {
  #album {
    grid-template: minmax(0, 1fr) auto / minmax(0, 1fr) auto;
    align-items: center;
  }

  #stage {
    grid-area: 1 / 1 / 2 / 3;
    align-self: stretch;
    padding: 8px 8px 0;
  }

  header,
  footer {
    padding: 4px 16px;
    text-align: left;
  }

  #business {
    margin: 0;
    font-size: 11px;
  }

  #title {
    font-size: 17px;
    -webkit-line-clamp: 1;
  }

  nav {
    gap: 0;
  }

  nav button {
    min-width: 44px;
    height: 44px;
  }

  #counter {
    text-align: center;
  }
}

.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 32px;
}

.notice > svg {
  width: 56px;
  margin-bottom: 8px;
  color: var(--teal);
  stroke-width: 0.7;
}

.notice p {
  color: var(--quiet);
}

.pill {
  margin-top: 12px;
  padding: 0 24px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
