/// <reference types="vite/types/importMeta.d.ts" />

declare module '*.ttf' {
  const url: string;
  export default url;
}
