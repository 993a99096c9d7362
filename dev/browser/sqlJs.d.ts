declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}

// Metro resolves this import for the phone's dev bundle too, where the package's default build would need Node modules.
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}
