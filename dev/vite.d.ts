// Not `vite/client`, which types a PNG as a URL where the app's code has a React Native image.
/// <reference types="vite/types/importMeta.d.ts" />

declare module '*.svg' {
    const url: string;
    export default url;
}
