/** False when the backend runs from its TypeScript source, true in the built package. */
export const BUNDLED = !import.meta.url.endsWith('.ts');
