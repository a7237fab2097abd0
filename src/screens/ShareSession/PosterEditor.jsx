import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ErrorNotice } from '../../components/state/Notice';
import { Text } from '../../components/Text';
import { usePlatform } from '../../platformContext';
import { palettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { posterThemes } from '../../theme/posterThemes';
import { Poster } from './Poster';
import { POSTER_FORMATS, POSTER_WIDTH } from './posterFormats';
import { PosterThemePicker } from './PosterThemePicker';

const IMAGE_WIDTH_PX = 1080;
const PREVIEW_HEIGHT_RATIO = 0.49;

export function PosterEditor({ session }) {
  const { t } = useTranslation();
  const { viewCapture, share } = usePlatform();
  const screen = useWindowDimensions();
  const imageRef = useRef(null);
  const [themeName, setThemeName] = useState('cobalt');
  const [formatName, setFormatName] = useState('post');
  const sharing = useMutation({
    mutationFn: async () => share.shareFile(await viewCapture.captureView(imageRef)),
  });

  const format = POSTER_FORMATS[formatName];
  const posterProps = { session, format, theme: posterThemes[themeName] };
  const previewHeight = screen.height * PREVIEW_HEIGHT_RATIO;
  const previewWidth = Math.min(
    (previewHeight * POSTER_WIDTH) / format.height,
    screen.width - 2 * spacing.xxl,
  );
  const formatOptions = Object.keys(POSTER_FORMATS).map((value) => ({
    value,
    title: t(`feed.poster.formats.${value}`),
  }));

  return (
    <>
      <View accessible role="img" aria-label={t('feed.poster.preview')} style={styles.preview}>
        <Poster {...posterProps} width={previewWidth} />
      </View>
      {/* The image is captured from a second copy, so its size does not depend on the phone's. */}
      <View aria-hidden style={styles.offscreen}>
        <Poster {...posterProps} ref={imageRef} width={IMAGE_WIDTH_PX / PixelRatio.get()} />
      </View>
      {session.isClipped && (
        <Text variant="caption" color="muted" align="center">
          {t('feed.poster.clipped')}
        </Text>
      )}
      <Row isSpread gap={0}>
        <PosterThemePicker value={themeName} onChange={setThemeName} />
        <SegmentedControl
          isCompact
          label={t('feed.poster.format')}
          options={formatOptions}
          value={formatName}
          onChange={setFormatName}
        />
      </Row>
      <ErrorNotice error={sharing.error} />
      <Button
        icon={Share}
        title={t('feed.poster.share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
        style={styles.shareButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: palettes.dark.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  offscreen: { position: 'absolute', bottom: 0, left: -2 * IMAGE_WIDTH_PX },
  shareButton: { marginBottom: spacing.md },
});
