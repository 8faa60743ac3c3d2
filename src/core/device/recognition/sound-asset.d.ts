declare module '*.wav' {
  const assetModuleId: number;
  export default assetModuleId;
}
