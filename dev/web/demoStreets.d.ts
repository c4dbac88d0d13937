declare module 'virtual:demo-streets' {
  const linesByKind: Record<
    'trails' | 'streets' | 'roads',
    [number, number][][]
  >;
  export default linesByKind;
}
