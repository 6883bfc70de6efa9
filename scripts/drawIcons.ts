// Draws the app's icons from assets/mark.svg. Run it with `npx tsx scripts/drawIcons.ts` after changing the mark.
import sharp from 'sharp';
import { lightTheme } from '../utils/theme';

const MARK = 'assets/mark.svg';
const onBlue = () => sharp(MARK).flatten({ background: lightTheme.colors.primary });
// Android masks an adaptive icon down to its middle two thirds.
const margin = { top: 192, bottom: 192, left: 192, right: 192, background: '#0000' };

void Promise.all([
  onBlue().png({ palette: true }).toFile('assets/icon.png'),
  onBlue().resize(96).png({ palette: true }).toFile('public/favicon.png'),
  ...[192, 512].map(side => onBlue().resize(side).png({ palette: true }).toFile(`public/icon-${side}.png`)),
  sharp(MARK).resize(640).extend(margin).png({ palette: true }).toFile('assets/icon-foreground.png'),
]);
