import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { LIGHT_COLORS } from '../../theme/colors';
import { COLUMN } from '../../theme/tokens';
import LoadingState from '../common/LoadingState';

// About 170 dpi on A4, so that text stays legible under pinch zoom on a narrow screen.
const MIN_CANVAS_WIDTH = 1400;
// Safari on iOS draws nothing on a larger canvas.
const MAX_CANVAS_PIXELS = 4096 * 4096;

const getViewport = (pageProxy, canvasWidth) => {
  const { width, height } = pageProxy.getViewport({ scale: 1 });
  const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
  return pageProxy.getViewport({ scale: Math.min(canvasWidth / width, maxScale) });
};

/** Returns whether the element is within one viewport height of the scroll view's visible area. */
const useIsNearViewport = (elementRef, scrollRef) => {
  const [isNearViewport, setIsNearViewport] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsNearViewport(entries.at(-1).isIntersecting),
      { root: scrollRef.current, rootMargin: '100% 0px' },
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef, scrollRef]);

  return isNearViewport;
};

const PageCanvas = ({ pageProxy, onError }) => {
  const canvasRef = useRef(null);
  const [isRendered, setIsRendered] = useState(false);
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const displayWidth = Math.min(windowWidth, COLUMN.maxWidth);
  const canvasWidth = Math.max(displayWidth * pixelRatio, MIN_CANVAS_WIDTH);

  useEffect(() => {
    const viewport = getViewport(pageProxy, canvasWidth);
    const canvas = canvasRef.current;
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const renderTask = pageProxy.render({ canvas, viewport });
    renderTask.promise.then(
      () => setIsRendered(true),
      (error) => {
        if (error.name !== 'RenderingCancelledException') onError(error);
      },
    );
    return () => {
      renderTask.cancel();
      pageProxy.cleanup();
    };
  }, [pageProxy, canvasWidth, onError]);

  return (
    <>
      <canvas ref={canvasRef} aria-hidden style={CANVAS_STYLE} />
      {!isRendered && <LoadingState />}
    </>
  );
};

/**
 * Browser only. A canvas takes over 10 MB, so only pages near the viewport have one. Screen readers
 * get the `text` of every page.
 */
const PdfCanvasPage = ({ pageProxy, text, label, scrollRef, onError }) => {
  const pageRef = useRef(null);
  const isNearViewport = useIsNearViewport(pageRef, scrollRef);
  const { width, height } = pageProxy.getViewport({ scale: 1 });

  return (
    <View
      ref={pageRef}
      role="group"
      aria-label={label}
      style={[styles.page, { aspectRatio: width / height }]}
    >
      {isNearViewport && <PageCanvas pageProxy={pageProxy} onError={onError} />}
      <Text style={styles.screenReaderText}>{text}</Text>
    </View>
  );
};

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

const styles = StyleSheet.create({
  page: { overflow: 'hidden', backgroundColor: LIGHT_COLORS.card },
  screenReaderText: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    opacity: 0,
    userSelect: 'none',
  },
});

export default PdfCanvasPage;
