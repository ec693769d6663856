declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}

declare module '*.jpg' {
  const asset: { uri: string };
  export default asset;
}

declare module '*.pdf' {
  const uri: string;
  export default uri;
}
