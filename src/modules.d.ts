declare module 'react-native-vector-icons/Ionicons' {
  const Ionicons: import('react').ComponentType<{
    name: string;
    color?: string;
    size: number;
    allowFontScaling: boolean;
  }>;
  export default Ionicons;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
