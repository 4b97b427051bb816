import { renderSVG } from 'uqr';

/** A QR code with its quiet zone. Error correction is M, which the EPC's code requires. */
export const qrSvg = (text: string): string =>
  renderSVG(text, { ecc: 'M', border: 4, pixelSize: 1 });
