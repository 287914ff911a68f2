// Lengths are in points. The colours are the app's light theme.
import { colorString } from './pdf-lib.js';

export const COLORS = {
  text: colorString('#1B171D').rgb,
  textSecondary: colorString('#5E5763').rgb,
  primary: colorString('#9B2239').rgb,
  border: colorString('#CFCAD4').rgb,
  panel: colorString('#F6F5F7').rgb,
};

/** The content area of an A4 page, which is 595 by 842. */
export const PAGE = { left: 52, width: 491, top: 48, bottom: 776, footerTop: 786 };

export const FONT_SPECIFIERS = {
  regular: '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  semiBold: '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  serif: '@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf',
  fallback: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
};

export const STYLES = {
  title: { fontName: 'serif', size: 22, lineHeight: 30, color: COLORS.primary },
  total: { fontName: 'serif', size: 19, lineHeight: 24, color: COLORS.text },
  heading: { fontName: 'serif', size: 12.5, lineHeight: 17, color: COLORS.text },
  strong: { fontName: 'semiBold', size: 9.5, lineHeight: 14, color: COLORS.text },
  body: { fontName: 'regular', size: 9.5, lineHeight: 14, color: COLORS.text },
  caption: { fontName: 'regular', size: 8.5, lineHeight: 12, color: COLORS.textSecondary },
};
