declare module '*.png' {
  /** An asset id on a phone, and an address in a browser. */
  const image: number | string;
  export default image;
}
