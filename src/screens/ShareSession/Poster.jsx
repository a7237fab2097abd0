import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { EdgeFade, RadialGlow } from '../../components/Gradients';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { formatDate } from '../../format/dates';
import { getDistanceFractionDigits, getLocalStart, getSessionTitle } from '../../format/sessions';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { fonts } from '../../theme/typography';
import { PosterArtwork } from './PosterArtwork';
import { POSTER_WIDTH } from './posterFormats';

const VALUE_FONT_SIZE = 36;
// The three figures fit at `VALUE_FONT_SIZE` up to this many characters in all.
const MAX_VALUE_CHARACTER_COUNT = 14;
const MAX_SHORT_TITLE_LENGTH = 22;

/** The text of an image must not follow the phone's text size. */
function PosterText(textProps) {
  return <Text allowFontScaling={false} {...textProps} />;
}

/** A session as an image of `width` points. It draws no map tiles, so it needs no connection. */
export function Poster({ ref, session, format, theme, width }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const title = getSessionTitle(session);
  const longestBest = session.bestEfforts.at(-1);
  const stats = [
    unitFormat.getDistanceStat(session.distanceM, getDistanceFractionDigits(session)),
    unitFormat.getTimeStat(session.movingTimeS),
    unitFormat.getPaceStat(session.avgPaceSPerKm, session.sport),
  ];

  const scale = width / POSTER_WIDTH;
  const characterCount = stats.map(({ value }) => value).join('').length;
  const styles = createStyles({
    scale,
    format,
    theme,
    titleFontSize: title.length > MAX_SHORT_TITLE_LENGTH ? 19 : 26,
    valueFontSize: VALUE_FONT_SIZE * Math.min(1, MAX_VALUE_CHARACTER_COUNT / characterCount),
  });

  return (
    <View ref={ref} collapsable={false} style={styles.poster}>
      <PosterArtwork polylines={session.polylines} format={format} theme={theme} scale={scale} />
      <EdgeFade edge="bottom" color={theme.background} height={170 * scale} />
      <RadialGlow color={theme.glow} opacity={0.6} style={styles.glow} />
      <Row isSpread>
        <Row gap={7 * scale}>
          <Logo size={24 * scale} />
          <PosterText style={styles.brand}>{t('common.appName')}</PosterText>
        </Row>
        <PosterText style={styles.date}>
          {formatDate(getLocalStart(session), 'd MMM yyyy')}
        </PosterText>
      </Row>
      <View>
        <PosterText style={styles.overline}>
          {joinDetails(
            t(`common.sports.${session.sport}`),
            longestBest && t(`sessions.bestTags.${longestBest.distanceKey}`),
          )}
        </PosterText>
        <PosterText numberOfLines={2} style={styles.title}>
          {title}
        </PosterText>
        <Row isSpread>
          {stats.map(({ label, value }) => (
            <View key={label}>
              <PosterText style={styles.label}>{label}</PosterText>
              <PosterText style={styles.value}>{value}</PosterText>
            </View>
          ))}
        </Row>
      </View>
    </View>
  );
}

function createStyles({ scale, format, theme, titleFontSize, valueFontSize }) {
  function createTextStyle(fontFamily, size, { color = theme.text, trackingEm = 0 } = {}) {
    const fontSize = size * scale;
    return {
      fontFamily,
      fontSize,
      color,
      lineHeight: fontSize * 1.22,
      letterSpacing: fontSize * trackingEm,
    };
  }

  return {
    poster: {
      justifyContent: 'space-between',
      width: POSTER_WIDTH * scale,
      height: format.height * scale,
      paddingVertical: format.verticalMargin * scale,
      paddingHorizontal: 24 * scale,
      backgroundColor: theme.background,
      overflow: 'hidden',
    },
    glow: { top: -210 * scale, right: -210 * scale, width: 420 * scale, height: 400 * scale },
    brand: createTextStyle(fonts.extraBold, 15, { trackingEm: -0.02 }),
    date: createTextStyle(fonts.semiBold, 12),
    overline: {
      ...createTextStyle(fonts.bold, 12, { color: theme.muted, trackingEm: 0.08 }),
      textTransform: 'uppercase',
    },
    title: {
      ...createTextStyle(fonts.extraBold, titleFontSize, { trackingEm: -0.03 }),
      marginTop: 2 * scale,
      marginBottom: 12 * scale,
    },
    label: createTextStyle(fonts.regular, 12, { color: theme.muted }),
    value: createTextStyle(fonts.extraBold, valueFontSize, { trackingEm: -0.04 }),
  };
}
