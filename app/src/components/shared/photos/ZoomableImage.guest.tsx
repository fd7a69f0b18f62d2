import { Image, StyleSheet } from 'react-native';

/** The gesture libraries weigh more than the whole guest page. The browser's own pinch still zooms. */
export default function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  return <Image accessibilityLabel={label} source={{ uri }} resizeMode="contain" style={styles.image} />;
}

const styles = StyleSheet.create({ image: { flex: 1 } });
