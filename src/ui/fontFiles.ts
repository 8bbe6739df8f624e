/** The subset fonts that tools/build-fonts.ts writes, for the browser build. */

import fredokaSemiBold from '../../assets/fonts/Fredoka-SemiBold.ttf';
import notoSansRegular from '../../assets/fonts/NotoSans-Regular.ttf';
import notoSansHKBold from '../../assets/fonts/NotoSansHK-Bold.ttf';
import notoSansHKMedium from '../../assets/fonts/NotoSansHK-Medium.ttf';
import notoSansJPBold from '../../assets/fonts/NotoSansJP-Bold.ttf';
import notoSansJPMedium from '../../assets/fonts/NotoSansJP-Medium.ttf';
import notoSansKRBold from '../../assets/fonts/NotoSansKR-Bold.ttf';
import notoSansKRMedium from '../../assets/fonts/NotoSansKR-Medium.ttf';
import notoSansSCBold from '../../assets/fonts/NotoSansSC-Bold.ttf';
import notoSansSCMedium from '../../assets/fonts/NotoSansSC-Medium.ttf';
import notoSansThaiLoopedBold from '../../assets/fonts/NotoSansThaiLooped-Bold.ttf';
import notoSansThaiLoopedMedium from '../../assets/fonts/NotoSansThaiLooped-Medium.ttf';
import nunitoSansBold from '../../assets/fonts/NunitoSans-Bold.ttf';
import nunitoSansRegular from '../../assets/fonts/NunitoSans-Regular.ttf';

export const FONT_FILES: Record<string, number> = {
  'Fredoka-SemiBold': fredokaSemiBold,
  'NunitoSans-Regular': nunitoSansRegular,
  'NunitoSans-Bold': nunitoSansBold,
  'NotoSans-Regular': notoSansRegular,
  'NotoSansJP-Medium': notoSansJPMedium,
  'NotoSansJP-Bold': notoSansJPBold,
  'NotoSansSC-Medium': notoSansSCMedium,
  'NotoSansSC-Bold': notoSansSCBold,
  'NotoSansHK-Medium': notoSansHKMedium,
  'NotoSansHK-Bold': notoSansHKBold,
  'NotoSansKR-Medium': notoSansKRMedium,
  'NotoSansKR-Bold': notoSansKRBold,
  'NotoSansThaiLooped-Medium': notoSansThaiLoopedMedium,
  'NotoSansThaiLooped-Bold': notoSansThaiLoopedBold,
};
