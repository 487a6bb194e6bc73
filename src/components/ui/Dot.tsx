import { StyleSheet, View } from 'react-native';

/** A colour key. The text beside it must carry the same meaning. */
export function Dot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
