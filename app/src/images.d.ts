declare module '*.png' {
  /** Metro's handle for a bundled image. */
  const source: number;
  export default source;
}
