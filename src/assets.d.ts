// Metro turns these files into asset references.
declare module '*.pack' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
