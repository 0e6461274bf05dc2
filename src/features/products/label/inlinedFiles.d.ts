declare module '*.min.mjs' {
  const sourceText: string;
  export default sourceText;
}
