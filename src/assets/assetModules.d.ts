// Metro resolves an imported asset to its numeric module id.
declare module '*.webp' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.m4a' {
  const moduleId: number;
  export default moduleId;
}
