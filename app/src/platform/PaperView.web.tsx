import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type * as Native from './PaperView';

export const PaperView: typeof Native.PaperView = ({ label, html, page }) => {
  const frame = useRef<HTMLIFrameElement>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [scale, setScale] = useState(0);
  const [height, setHeight] = useState(page.height);

  // A new `srcdoc` for each change would flicker, and add a step to the browser's Back.
  useEffect(() => {
    const paper = frame.current?.contentDocument;
    if (!paper || !isLoaded) return;
    paper.documentElement.innerHTML = html;
    paper.documentElement.style.overflow = 'hidden';
    setHeight(Math.max(page.height, paper.body.offsetHeight));
  }, [html, isLoaded, page.height]);

  return (
    <View
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) =>
        setScale(nativeEvent.layout.width / page.width)
      }
      style={{ aspectRatio: page.width / height, overflow: 'hidden' }}
    >
      <iframe
        ref={frame}
        title={label}
        srcDoc="<!doctype html>"
        inert
        onLoad={() => setLoaded(true)}
        style={{
          position: 'absolute',
          width: page.width,
          height,
          border: 0,
          background: 'white',
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
};
