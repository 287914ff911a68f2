import { Image, StyleSheet } from 'react-native';
import logoImage from '../../assets/logo.png';

export function Logo() {
  return <Image source={logoImage} style={styles.logo} aria-hidden />;
}

const styles = StyleSheet.create({ logo: { width: 72, height: 72 } });
