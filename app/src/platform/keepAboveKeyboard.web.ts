// A phone's keyboard covers the page and shrinks only the visual viewport, so the app is fitted to that.
function fit(): void {
  if (!visualViewport) return;
  const { height, offsetTop, scale } = visualViewport;
  // Pinching to zoom shrinks it too.
  const isCovered =
    scale < 1.01 && height < document.documentElement.clientHeight - 1;
  document.body.toggleAttribute('data-keyboard', isCovered);
  document.body.style.top = isCovered ? `${offsetTop}px` : '';
  document.body.style.height = isCovered ? `${height}px` : '';
}

visualViewport?.addEventListener('scroll', fit);
visualViewport?.addEventListener('resize', () => {
  fit();
  document
    .querySelector('input:focus, textarea:focus')
    ?.scrollIntoView({ block: 'nearest' });
});

export {};
