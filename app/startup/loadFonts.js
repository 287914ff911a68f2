import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { FONTS } from '../../constants/theme';

export function loadFonts() {
  return loadAsync({
    [FONTS.regular]: IBMPlexSans_400Regular,
    [FONTS.semiBold]: IBMPlexSans_600SemiBold,
    [FONTS.serif]: SourceSerif4_600SemiBold,
    ...Ionicons.font,
  });
}
