import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

export interface PaperViewProps {
  label: string;
  html: string;
  /** The page in CSS pixels. */
  page: { width: number; height: number };
}

/** A picture of a paper, scaled to the width that it is given. Its links lead nowhere. */
export function PaperView({ label, html, page }: PaperViewProps): ReactNode {
  const head = `<meta name="viewport" content="width=${page.width}"><style>a { pointer-events: none; }</style>`;
  return (
    <View aria-label={label} style={{ aspectRatio: page.width / page.height }}>
      <WebView
        source={{ html: html.replace('</head>', `${head}</head>`) }}
        javaScriptEnabled={false}
      />
    </View>
  );
}
