import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';

import Button from '../common/Button';

const ZOOMED_SCALE = 3;

/** iOS also zooms with a pinch. Android's ScrollView cannot, so a button does it everywhere. */
const ZoomableImage = ({ uri, label }) => {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOMED_SCALE : 1;

  return (
    <>
      <ScrollView
        style={styles.viewport}
        maximumZoomScale={ZOOMED_SCALE}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <ScrollView horizontal tabIndex={0}>
          <Image
            source={{ uri }}
            accessible
            aria-label={label}
            resizeMode="contain"
            resizeMethod="scale"
            style={{ width: viewport.width * scale, height: viewport.height * scale }}
          />
        </ScrollView>
      </ScrollView>
      <Button
        variant="text"
        icon={isZoomed ? 'remove' : 'add'}
        label={t(isZoomed ? 'attachments.zoomOut' : 'attachments.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </>
  );
};

const styles = StyleSheet.create({ viewport: { flex: 1 } });

export default ZoomableImage;
