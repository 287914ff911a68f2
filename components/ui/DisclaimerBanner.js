import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { Notice } from './Notice';

export function DisclaimerBanner() {
  const { t } = useTranslation();
  return (
    <Notice
      isBanner
      tone="neutral"
      icon="information-circle-outline"
      message={t('about.disclaimer.banner')}
      maxFontScale={MAX_BAR_FONT_SCALE}
    />
  );
}
